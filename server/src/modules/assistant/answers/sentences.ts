import { PERIODS, type Comparison, type DetailRow, type Tile } from '@owner-dashboard/shared';
import type { Figures } from '@/modules/figures/figures';
import { answersText } from './answers.text';

/** What to say, a sentence at a time, and the cards that go with it. */
export interface Answer {
  lines: string[];
  cards: Tile[];
}

/** "Takings for West Bay, yesterday (Tuesday 5 January)". `period` is left out for a window that is none of the five. */
export function heading(
  { format, scope }: Figures,
  title: string,
  windowLabel: string,
  period?: string,
): string {
  const text = answersText(format);
  const named = PERIODS.find((each) => each === period);
  return text.about(
    title,
    scope.kind === 'all' ? text.everywhere : scope.label,
    named ? `${text.periods[named]} (${windowLabel})` : windowLabel,
  );
}

export const verdictLines = ({ compareLabel, reasonText }: Comparison): string[] => [
  compareLabel,
  reasonText ?? '',
];

const FIGURE = /^(QAR|\P{L})/u;

/** A card's captions after its lead. A figure runs on after a comma, and words begin a new sentence. */
export function runOn({ format }: Figures, lead: string, ...captions: (string | undefined)[]): string {
  const { comma } = answersText(format);
  const parts = captions.flatMap((caption) => (caption ? caption.split('\n') : []));
  const said = parts.map((part) => (FIGURE.test(part) ? comma : '. ') + part);
  return (lead + said.join('')).replaceAll(' · ', comma);
}

/** The phone finds a review in the text by the colon before it. */
export function rowLine(figures: Figures, { label, display, caption, comparison, text }: DetailRow): string {
  const lead = [label, display, text && caption].filter(Boolean).join(' · ');
  return text ? `${runOn(figures, lead)}: ${text}` : runOn(figures, lead, caption, comparison?.changeLabel);
}

/** The first `limit` rows, saying so when there are more. */
export function rowLines(figures: Figures, rows: readonly DetailRow[], limit: number): string[] {
  const lines = rows.slice(0, limit).map((row) => rowLine(figures, row));
  return rows.length > limit ? [...lines, answersText(figures.format).more(rows.length - limit)] : lines;
}

/** Each line ends in a stop, so that a voice pauses there. */
export const spoken = (lines: readonly string[]): string =>
  lines
    .filter(Boolean)
    .map((line) => (/[.!?؟]$/.test(line) ? line : `${line}.`))
    .join('\n');

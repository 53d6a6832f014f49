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
  return text.about(title, scope.label, named ? `${text.periods[named]} (${windowLabel})` : windowLabel);
}

export const verdictLines = ({ compareLabel, reasonText }: Comparison): string[] => [
  compareLabel,
  reasonText ?? '',
];

export function rowLine(
  { format }: Figures,
  { label, display, caption, comparison, text }: DetailRow,
): string {
  const parts = [label, display, caption, comparison?.changeLabel].filter(Boolean).join(' · ');
  return parts.replace(/ · |\n/g, answersText(format).comma) + (text ? `: ${text}` : '');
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

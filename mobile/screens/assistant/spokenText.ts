import type { AssistantTurn } from '@owner-dashboard/shared';
import { listsOf } from '../../components/figures/lists';

/** The answer's sentence, then in full each review that only its cards hold. */
export function spokenText({ text, cards }: AssistantTurn): string {
  // A voice would spell the currency's abbreviation out letter by letter.
  const sentence = text.replace(/QAR ([\d,.]*\d)/g, '$1 riyals').replaceAll(' ر.ق', ' ريال');
  const reviews = cards
    .flatMap((card) => listsOf(card.detail))
    .flatMap(({ rows }) => rows)
    .flatMap((row) =>
      row.text && !text.includes(row.text) ? `${row.label}, ${row.display}. ${row.text}` : [],
    );
  return [sentence, ...reviews].join('\n');
}

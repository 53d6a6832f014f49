import type { AssistantTurn } from '@owner-dashboard/shared';
import { keepAmountsWhole } from '../../components/figures/amounts';

/** The server's text holds every review in full, so that it is read out. On screen, the cards show those. */
export function shownText({ text, cards }: AssistantTurn): string {
  const reviews = cards.flatMap((card) => card.detail?.rows ?? []).flatMap((row) => row.text || []);
  // Longest first, since a short review may be the start of a longer one.
  reviews.sort((one, other) => other.length - one.length);
  return keepAmountsWhole(reviews.reduce(withoutReview, text));
}

/** Drops the line that quotes a review, which may have line breaks of its own. The opening line always stays. */
function withoutReview(text: string, review: string): string {
  const quote = `: ${review}`;
  const at = text.indexOf(quote, text.indexOf('\n'));
  const start = text.lastIndexOf('\n', at);
  if (at < 0 || start < 0) return text;
  return text.slice(0, start) + text.slice(at + quote.length).replace(/^.*/, '');
}

/** A voice would spell the currency's abbreviation out letter by letter. */
export function spokenText({ text }: AssistantTurn): string {
  return text.replace(/QAR ([\d,.]*\d)/g, '$1 riyals').replaceAll(' ر.ق', ' ريال');
}

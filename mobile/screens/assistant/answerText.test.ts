import { shownText, spokenText } from './answerText';

const reviews = ['3', 'Cold', 'Cold rice.\nNever again'];
const turn = {
  text: [
    'Complaints: 3.',
    ...reviews.map((review) => `West Bay, 1 of 5 stars: ${review}.`),
    'And 2 more.',
  ].join('\n'),
  cards: [{ detail: { rows: reviews.map((text) => ({ text })) } }],
};

test('reviews are read out in full, but shown only in their card', () => {
  expect(spokenText(turn)).toBe(turn.text);
  expect(shownText(turn)).toBe('Complaints: 3.\nAnd 2 more.');
  expect(shownText({ ...turn, cards: [] })).toBe(turn.text);
});

test('the currency is spoken as a word', () => {
  expect(spokenText({ text: 'Takings: QAR 1,250.50.' })).toBe('Takings: 1,250.50 riyals.');
  expect(spokenText({ text: 'المبيعات: ٩٠٫٠٠ ر.ق.' })).toBe('المبيعات: ٩٠٫٠٠ ريال.');
});

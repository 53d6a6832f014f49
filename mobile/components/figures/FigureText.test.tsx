import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { LocaleProvider } from '../../context/LocaleContext';
import { widestAmount } from './amounts';
import { FigureText } from './FigureText';

async function sizeOf(text, { width, fontScale }) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  render(<FigureText variant="amount">{text}</FigureText>, { wrapper: LocaleProvider });
  fireEvent(await screen.findByText(text), 'layout', { nativeEvent: { layout: { width } } });
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

test("an amount grows with the owner's text size while it fits", async () => {
  expect(await sizeOf('QAR 5.00', { width: 358, fontScale: 1.5 })).toBe(48);
});

test('an amount shrinks to its room, however large the text', async () => {
  const amount = 'QAR 123,456,789.00';
  expect((await sizeOf(amount, { width: 248, fontScale: 3 })) * widestAmount(amount)).toBeCloseTo(248);
});

test('a long name keeps its size and wraps', async () => {
  expect(await sizeOf('The Pearl Porto Arabia Waterfront Terrace', { width: 100, fontScale: 1 })).toBe(32);
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { PLOT_HEIGHT, valueRange, type PlotProps } from './chartModel';

const WIDEST_BAR = 28;
/** Keeps a very small amount from looking like none. */
const SHORTEST_BAR = 2;

/** A bar for each point, with the earlier window's in grey just before it. */
export function BarPlot({ pairs, axis, width, touched }: PlotProps): ReactElement {
  const [low, high] = valueRange(pairs);
  const yOf = (value: number): number => ((high - value) / (high - low)) * PLOT_HEIGHT;
  const step = width / axis.length;
  const compared = pairs.some((pair) => pair.before);
  const barWidth = Math.min(step * (compared ? 0.36 : 0.68), WIDEST_BAR);

  const bar = (value: number | undefined, left: number, fill: string): ReactElement | null => {
    if (!value) return null;
    const height = Math.max(Math.abs(yOf(value) - yOf(0)), SHORTEST_BAR);
    const top = value > 0 ? yOf(0) - height : yOf(0);
    return (
      <Rect x={left} y={top} width={barWidth} height={height} rx={Math.min(4, barWidth / 3)} fill={fill} />
    );
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
      {pairs.map((pair) => (
        <G key={pair.x} opacity={touched && touched !== pair ? 0.4 : 1}>
          {bar(pair.before?.value, pair.x * step - barWidth - 1, palette.earlierBar)}
          {bar(pair.now?.value, pair.x * step + (compared ? 1 : -barWidth / 2), palette.brand)}
        </G>
      ))}
    </Svg>
  );
}

import type { SeriesPoint } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { palette } from '../../theme';
import { PLOT_HEIGHT, valueRange, type PlotProps } from './chartModel';
import { plotRenderer } from './plotRenderer';

/** The room that the library keeps round its plot when it draws no labels. It cannot be set. */
const INSET = { top: 16, right: 18, bottom: 12, left: 10 };
export const EARLIER_DASHES = [4, 5];

type Row = { x: number; now: number | null; before: number | null };

const noLabel = (): string => '';

/** Takings building up from zero, with the earlier window dashed behind them. */
export function LinePlot({ pairs, axis, width, inks, touched }: PlotProps): ReactElement {
  const color = palette[inks.line];
  const compared = pairs.some((pair) => pair.before);
  const lastX = pairs.at(-1)?.x ?? 0;
  const [low, high] = valueRange(pairs);
  // Scaled to a domain of 0 to 1, because the library draws everything a second time when its domain changes.
  const scaled = (point?: SeriesPoint): number | null => (point ? point.value / (high - low) : null);
  const rows: Row[] = [
    { x: 0, now: 0, before: compared ? 0 : null },
    ...pairs.map(({ x, now, before }) => ({ x, now: scaled(now), before: scaled(before) })),
    // An empty row holds the axis open to the end of the day, month or year.
    ...(lastX < axis.length ? [{ x: axis.length, now: null, before: null }] : []),
  ];
  const markedRow = touched ? pairs.indexOf(touched) + 1 : pairs.length;
  const dot = ({ x, y, dataIndex, seriesKey }: LineChartDotRenderProps<Row>): ReactElement | null =>
    dataIndex === markedRow ? <Circle cx={x} cy={y} r={seriesKey === 'now' ? 5 : 3} fill={color} /> : null;

  return (
    <View style={styles.plot}>
      <LineChart
        data={rows}
        xKey="x"
        series={[
          { yKey: 'before', color, strokeWidth: 1.5, strokeOpacity: 0.8, strokeDasharray: EARLIER_DASHES },
          {
            yKey: 'now',
            color,
            strokeWidth: 2.5,
            area: true,
            areaFill: { fromOpacity: 0.3, toOpacity: 0.04 },
          },
        ]}
        width={width + INSET.left + INSET.right}
        height={PLOT_HEIGHT + INSET.top + INSET.bottom}
        yDomain={[low / (high - low), high / (high - low)]}
        renderer={plotRenderer}
        curve="monotone"
        connectNulls
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatYLabel={noLabel}
        accessibilityLabel=""
        renderDot={dot}
      />
    </View>
  );
}

const styles = StyleSheet.create({ plot: { position: 'absolute', top: -INSET.top, left: -INSET.left } });

import type { Axis, SeriesPoint } from '@owner-dashboard/shared';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useLocale, useText } from '../../context/LocaleContext';
import { figuresText } from '../../i18n/figures';
import { cardSurface, palette, radius, space } from '../../theme';
import { Directed } from '../Directed';
import { Text } from '../Text';
import { BarPlot } from './BarPlot';
import { ChartKey } from './ChartKey';
import { nearestPair, pairPoints, PLOT_HEIGHT, type ChartInks, type PointPair } from './chartModel';
import { LinePlot } from './LinePlot';
import { useWidth } from './useWidth';

const ON_SOLID: ChartInks = { line: 'onSolid', grid: 'onSolidFaint', label: 'onSolid' };
const ON_CARD: ChartInks = { line: 'green', grid: 'divider', label: 'secondary' };
const TICK_WIDTH = 72;
const EDGE_SHARE = 0.05;
/** A finger hides what it touches, so a reading stays a while after it lifts. */
const READING_MS = 4000;

interface ChartProps {
  kind: 'line' | 'bars';
  series: SeriesPoint[];
  compareSeries?: SeriesPoint[];
  axis: Axis;
  onSolid?: boolean;
}

function Reading({ pair, kind }: { pair: PointPair; kind: ChartProps['kind'] }): ReactElement {
  const { format } = useLocale();
  const { now, before } = pair;
  const side = (point: SeriesPoint, earlier: boolean): ReactElement => (
    <View>
      {(!earlier || point.label !== now?.label) && (
        <Text variant="caption" ink="secondary" maxFontSizeMultiplier={1.3}>
          {point.label}
        </Text>
      )}
      <View style={styles.readingLine}>
        {before && <ChartKey kind={kind} earlier={earlier} ink={earlier ? 'secondary' : 'green'} />}
        <Text variant="strong" ink={earlier ? 'secondary' : 'text'} maxFontSizeMultiplier={1.3}>
          {format.money(point.value)}
        </Text>
      </View>
    </View>
  );
  return (
    <View testID="chart-reading" style={styles.reading}>
      {now && side(now, false)}
      {before && side(before, true)}
    </View>
  );
}

const Grid = memo(function Grid({ inks }: { inks: ChartInks }) {
  return [0, 0.5, 1].map((level) => (
    <View
      key={level}
      style={[styles.grid, { top: level * PLOT_HEIGHT, backgroundColor: palette[inks.grid] }]}
    />
  ));
});

/** Labels are centred on their place, but kept inside the chart at its two ends. */
function Ticks({ axis, width, inks }: { axis: Axis; width: number; inks: ChartInks }): ReactElement[] {
  return axis.ticks.map(({ x, label }, index) => {
    const share = x / axis.length;
    const edge = share < EDGE_SHARE ? 0 : share > 1 - EDGE_SHARE ? 1 : 0.5;
    const place = edge === 0.5 ? share : edge;
    const alignItems = edge === 0 ? 'flex-start' : edge === 1 ? 'flex-end' : 'center';
    return (
      <View key={index} style={[styles.tick, { left: place * width - edge * TICK_WIDTH, alignItems }]}>
        <Text variant="caption" ink={inks.label} allowFontScaling={false}>
          {label}
        </Text>
      </View>
    );
  });
}

/** A line or bars that read left to right in both languages. Touch it, or slide along it, to read a point. */
export const Chart = memo(function Chart({ kind, series, compareSeries, axis, onSolid }: ChartProps) {
  const text = useText(figuresText);
  const [width, onLayout] = useWidth();
  const [touch, setTouch] = useState<{ x: number; held: boolean } | null>(null);
  const pairs = useMemo(() => pairPoints(series, compareSeries ?? []), [series, compareSeries]);
  const touched = pairs.find((pair) => pair.x === touch?.x);
  const inks = onSolid ? ON_SOLID : ON_CARD;
  const Plot = kind === 'line' ? LinePlot : BarPlot;

  useEffect(() => {
    if (!touch || touch.held) return;
    const timer = setTimeout(() => setTouch(null), READING_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const read = (event: GestureResponderEvent): void => {
    const pair = nearestPair(pairs, (event.nativeEvent.locationX / width) * axis.length);
    if (pair && !(touch?.held && pair === touched)) setTouch({ x: pair.x, held: true });
  };

  const spoken = (kind === 'line' ? pairs.slice(-1) : pairs).map(({ now, before }) => {
    const [first, second] = [now, before].flatMap((point) =>
      point ? text.reading(point.label, point.value) : [],
    );
    return first && second ? text.against(first, second) : (first ?? '');
  });
  const touchedAt = touched ? (touched.x / axis.length) * width : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={text.chart(spoken)}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={read}
      onResponderMove={read}
      onResponderRelease={() => setTouch((held) => held && { ...held, held: false })}
      onResponderTerminate={() => setTouch(null)}
      style={styles.chart}
    >
      <Directed direction="ltr" aria-hidden style={styles.drawing}>
        <Grid inks={inks} />
        {touched && kind === 'line' && (
          <View style={[styles.cursor, { left: touchedAt, backgroundColor: palette[inks.line] }]} />
        )}
        {width > 0 && <Plot pairs={pairs} axis={axis} width={width} inks={inks} touched={touched} />}
        {width > 0 && <Ticks axis={axis} width={width} inks={inks} />}
        {touched && (
          <View style={[styles.readingPlace, touchedAt < width / 2 && styles.farSide]}>
            <Reading pair={touched} kind={kind} />
          </View>
        )}
      </Directed>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { marginTop: space.sm, userSelect: 'none' },
  // Touches fall through to the chart, so that `locationX` is always measured from its edge.
  drawing: { height: PLOT_HEIGHT + space.lg, pointerEvents: 'none' },
  grid: { position: 'absolute', width: '100%', height: 1 },
  cursor: { position: 'absolute', width: 1, height: PLOT_HEIGHT, opacity: 0.6 },
  tick: { position: 'absolute', top: PLOT_HEIGHT + 6, width: TICK_WIDTH },
  readingPlace: { position: 'absolute', width: '100%', alignItems: 'flex-start' },
  farSide: { alignItems: 'flex-end' },
  reading: {
    ...cardSurface,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.outline,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  readingLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

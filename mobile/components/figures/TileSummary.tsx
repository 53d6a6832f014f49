import type { Tile } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale, useText } from '../../context/LocaleContext';
import { figuresText } from '../../i18n/figures';
import { palette, space } from '../../theme';
import { abridge } from '../abridge';
import { Text } from '../Text';
import { isAmount } from './amounts';
import { Chart } from './Chart';
import { BothSides, Verdict } from './ComparisonLines';
import { FigureText } from './FigureText';
import { Pair } from './Pair';

/** Any other tile's amount can equal the takings only by chance, and the verdict on them is not about it. */
const OF_TAKINGS = ['takings', 'month_so_far', 'last7'];

/** The top of a tile's page or an answer's card: its window, figure, chart and comparison. */
export function TileSummary({ tile, dated = false }: { tile: Tile; dated?: boolean }): ReactElement {
  const { format } = useLocale();
  const text = useText(figuresText);
  const { headline, caption, detail } = tile;
  const { comparison, windows, series, axis } = detail ?? {};
  const takings = comparison && format.money(comparison.takings);
  const leadsWithTakings = OF_TAKINGS.includes(tile.type) && headline === takings;
  const verdict = comparison && (
    <Verdict comparison={comparison} label={dated ? comparison.changeLabel : comparison.compareLabel} />
  );
  const repeats = [detail?.windowLabel, comparison?.compareLabel, comparison?.changeLabel].includes(caption);

  return (
    <View style={styles.summary}>
      {!!detail?.windowLabel && <Text ink="secondary">{detail.windowLabel}</Text>}
      <FigureText variant={isAmount(headline) ? 'amount' : 'title'}>{abridge(headline, 'line')}</FigureText>
      {!!caption && !repeats && <FigureText ink="secondary">{abridge(caption, 'line')}</FigureText>}
      {leadsWithTakings && verdict}
      {!!series?.length && axis && (
        <Chart
          kind={detail?.chart ?? 'line'}
          series={series}
          compareSeries={detail?.compareSeries}
          axis={axis}
        />
      )}
      {comparison && takings && (windows || !leadsWithTakings) && (
        <View style={styles.comparison}>
          {windows && !leadsWithTakings && <Text variant="strong">{text.allTakings}</Text>}
          {windows ? (
            <BothSides comparison={comparison} windows={windows} />
          ) : (
            <Pair value={takings}>
              <Text ink="secondary">{text.allTakings}</Text>
            </Pair>
          )}
          {!leadsWithTakings && verdict}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  comparison: {
    gap: space.xs,
    marginTop: space.sm,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
});

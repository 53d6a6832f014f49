import type { Dashboard } from '@owner-dashboard/shared';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { abridge } from '../../components/abridge';
import { keepCutWhole } from '../../components/figures/amounts';
import { Change } from '../../components/figures/Change';
import { Chart } from '../../components/figures/Chart';
import { ChartKey } from '../../components/figures/ChartKey';
import { FigureText } from '../../components/figures/FigureText';
import { Pair } from '../../components/figures/Pair';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLocale } from '../../context/LocaleContext';
import { afterPaint } from '../../services/afterPaint';
import { palette, radius, space } from '../../theme';

const FADE_MS = 350;

/** Fades, so that the moment between a cached figure and its fresh one is not a flash of grey. */
function NotLiveGround({ live }: { live: boolean }): ReactElement {
  const toValue = live ? 0 : 1;
  const [opacity] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue,
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    const callOff = afterPaint(() => fade.start());
    return () => {
      callOff();
      fade.stop();
    };
  }, [opacity, toValue]);
  return <Animated.View testID="hero-grey" style={[StyleSheet.absoluteFill, styles.grey, { opacity }]} />;
}

interface HeroProps {
  dashboard: Dashboard;
  title: string;
  /** "Live 14:02", "Not live", or nothing when something else on the screen says it. */
  status: string | null;
  live: boolean;
  /** From another day, when "last Wednesday" may have become another date. */
  dated: boolean;
  onOpen: () => void;
}

export const Hero = memo(function Hero({ dashboard, title, status, live, dated, onOpen }: HeroProps) {
  const { format } = useLocale();
  const { compareTakings, windows, receivedLabel, reasonText } = dashboard;
  return (
    <View testID="hero" style={styles.hero}>
      <NotLiveGround live={live} />
      <Tappable onPress={onOpen} style={styles.figures}>
        <View style={styles.top}>
          <View style={styles.heading}>
            <Text ink="onSolid" style={styles.shrinks}>
              {title}
            </Text>
            {!!status && (
              <View style={styles.status}>
                {live && <View style={styles.liveDot} />}
                <Text variant="caption" ink="onSolid">
                  {status}
                </Text>
              </View>
            )}
          </View>
          <Icon name="chevron-forward" size={18} ink="onSolid" />
        </View>
        <FigureText testID="hero-takings" variant="amount" ink="onSolid">
          {format.money(dashboard.takings)}
        </FigureText>
        {!!receivedLabel && (
          <View style={styles.status}>
            <Icon name="time-outline" size={16} ink="onSolid" />
            <Text variant="strong" ink="onSolid" style={styles.shrinks}>
              {receivedLabel}
            </Text>
          </View>
        )}
        <View style={styles.verdict}>
          <Change
            variant="verdict"
            percent={dashboard.changePercent}
            label={dated ? dashboard.changeLabel : dashboard.compareLabel}
          />
        </View>
        {!!reasonText && (
          <Text ink="onSolid" style={styles.reason}>
            {abridge(reasonText, 'sentence')}
          </Text>
        )}
      </Tappable>
      <Chart
        kind="line"
        series={dashboard.series}
        compareSeries={dashboard.compareSeries}
        axis={dashboard.axis}
        onSolid
      />
      {compareTakings !== null && windows.earlier && (
        <Tappable onPress={onOpen} style={styles.earlier}>
          <Pair value={format.money(compareTakings)} variant="caption" ink="onSolid">
            <ChartKey kind="line" earlier ink="onSolid" />
            <Text variant="caption" ink="onSolid" style={styles.shrinks}>
              {keepCutWhole(windows.earlier.label)}
            </Text>
          </Pair>
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  hero: { padding: space.md, borderRadius: radius.card, backgroundColor: palette.green },
  grey: { borderRadius: radius.card, backgroundColor: palette.slate },
  figures: { gap: 2, marginBottom: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  liveDot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: palette.onSolid },
  verdict: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  reason: { marginTop: space.xs },
  earlier: {
    justifyContent: 'center',
    marginTop: space.sm,
    marginBottom: -space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.onSolidFaint,
  },
  shrinks: { flexShrink: 1 },
});

import type { Tile, TileType } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Accent } from '../../theme';
import { TintedIcon, type IconName } from '../Icon';
import { Text } from '../Text';

type Badge = [IconName, Accent];

const BADGES: Partial<Record<string, Badge>> = {
  takings: ['cash-outline', 'green'],
  needs_look: ['alert-circle-outline', 'orange'],
  branches_selling: ['storefront-outline', 'blue'],
  brands: ['ribbon-outline', 'green'],
  busiest_hour: ['time-outline', 'purple'],
  top_seller: ['restaurant-outline', 'orange'],
  payment: ['card-outline', 'green'],
  order_types: ['bag-handle-outline', 'purple'],
  delivery_apps: ['bicycle-outline', 'blue'],
  month_so_far: ['calendar-outline', 'orange'],
  last7: ['calendar-number-outline', 'green'],
  day_by_day: ['bar-chart-outline', 'blue'],
  vs_previous7: ['swap-vertical-outline', 'purple'],
  month_by_month: ['stats-chart-outline', 'blue'],
  month_kept: ['wallet-outline', 'green'],
  food_cost: ['basket-outline', 'orange'],
  delivery_platforms: ['phone-portrait-outline', 'purple'],
  payroll: ['people-outline', 'blue'],
  complaints: ['chatbubble-outline', 'red'],
  loyalty: ['heart-outline', 'purple'],
  custom: ['pricetag-outline', 'orange'],
  inbox: ['file-tray-outline', 'blue'],
} satisfies Record<TileType, Badge>;

const UNKNOWN_BADGE: Badge = ['apps-outline', 'blue'];

export function TileHeading({
  type,
  title,
  onSolid,
}: Pick<Tile, 'type' | 'title'> & { onSolid?: boolean }): ReactElement {
  const [icon, accent] = BADGES[type] ?? UNKNOWN_BADGE;
  return (
    <View style={styles.heading}>
      <TintedIcon name={icon} accent={onSolid ? 'onSolid' : accent} />
      <Text variant="label" ink={onSolid ? 'onSolid' : 'secondary'} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that neighbours' figures line up.
  heading: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});

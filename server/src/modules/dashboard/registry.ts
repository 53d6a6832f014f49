import { BUILT_IN_TILES, type BuiltInTile, type TileType } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { findChosenTiles, type Card } from './tiles.repository';
import { branchesSellingTile } from './tiles/branches-selling';
import { brandsTile } from './tiles/brands';
import { busiestHourTile } from './tiles/busiest-hour';
import { complaintsTile } from './tiles/complaints';
import { customTile } from './tiles/custom';
import { dayByDayTile } from './tiles/day-by-day';
import { deliveryAppsTile } from './tiles/delivery-apps';
import { deliveryPlatformsTile } from './tiles/delivery-platforms';
import { foodCostTile } from './tiles/food-cost';
import { last7Tile } from './tiles/last7';
import { loyaltyTile } from './tiles/loyalty';
import { monthByMonthTile } from './tiles/month-by-month';
import { monthKeptTile } from './tiles/month-kept';
import { monthSoFarTile } from './tiles/month-so-far';
import { needsLookTile } from './tiles/needs-look';
import { orderTypesTile } from './tiles/order-types';
import { paymentTile } from './tiles/payment';
import { payrollTile } from './tiles/payroll';
import { takingsTile } from './tiles/takings';
import type { TileDefinition } from './tiles/tile';
import { topSellerTile } from './tiles/top-seller';
import { vsPrevious7Tile } from './tiles/vs-previous7';

interface Entry {
  tile: TileDefinition;
  /** What Head Office reads when it chooses tiles. */
  question: string;
  /** It needs more than plain sales, so a new company's Home starts without it. */
  optIn?: true;
}

export const REGISTRY: Record<BuiltInTile, Entry> = {
  needs_look: { tile: needsLookTile, question: 'Who is silent today?' },
  branches_selling: { tile: branchesSellingTile, question: 'Who has sold today?' },
  brands: { tile: brandsTile, question: 'Which brand leads?' },
  busiest_hour: { tile: busiestHourTile, question: 'When is it busiest?' },
  top_seller: { tile: topSellerTile, question: 'What sells most?' },
  payment: { tile: paymentTile, question: 'How do guests pay?' },
  order_types: { tile: orderTypesTile, question: 'Dine-in, takeaway or delivery?' },
  delivery_apps: { tile: deliveryAppsTile, question: 'How much comes through apps?' },
  month_so_far: { tile: monthSoFarTile, question: 'How is the month going?' },
  last7: { tile: last7Tile, question: 'What did the last 7 days take?' },
  day_by_day: { tile: dayByDayTile, question: 'Which day was best?' },
  vs_previous7: { tile: vsPrevious7Tile, question: 'Up or down on the week?' },
  month_by_month: { tile: monthByMonthTile, question: 'Which month was best?' },
  month_kept: { tile: monthKeptTile, question: 'What is left this month?', optIn: true },
  food_cost: { tile: foodCostTile, question: 'What does food cost?', optIn: true },
  delivery_platforms: { tile: deliveryPlatformsTile, question: 'What do the platforms keep?', optIn: true },
  payroll: { tile: payrollTile, question: 'What do staff cost?', optIn: true },
  complaints: { tile: complaintsTile, question: 'Who is unhappy?', optIn: true },
  loyalty: { tile: loyaltyTile, question: 'How much comes from card holders?', optIn: true },
};

export interface KnownTile {
  type: TileType;
  definition: TileDefinition;
}

/** `id` is `takings`, a built-in type, or the id of one of these cards. */
export function findTile(id: string, cards: readonly Card[] = []): KnownTile | undefined {
  if (id === 'takings') return { type: id, definition: takingsTile };
  const type = BUILT_IN_TILES.find((builtIn) => builtIn === id);
  if (type) return { type, definition: REGISTRY[type].tile };
  const card = cards.find((each) => each.id === id);
  return card && { type: 'custom', definition: customTile(card) };
}

/** The ids on Home, in order. */
export async function homeTileIds(db: Db): Promise<string[]> {
  return (await findChosenTiles(db)) ?? BUILT_IN_TILES.filter((type) => !REGISTRY[type].optIn);
}

import type { BuiltInTile, Period } from '@owner-dashboard/shared';
import { APPS, METHODS, ORDER_TYPES, type Subject } from './concepts';

export type Topic = BuiltInTile | 'takings' | 'custom' | 'inbox' | 'reviews';

/** A question fits when it has one word from each list of `needs`, and nothing beyond those and `allows`. */
export interface TopicRule {
  topic: Topic;
  /** Which part of the topic is asked for. `named` stands for the word that met the first need. */
  focus?: string;
  needs: (readonly Subject[])[];
  allows?: readonly Subject[];
}

/** These go with any topic. */
export const NEUTRAL: readonly Subject[] = ['status', 'howMuch', 'which', 'total', 'monthSoFar', 'latest'];

const SALES = ['sales', 'money', 'sell'] as const;
const RANKED = [...SALES, 'who', 'where', 'busy', 'crowded', 'each'] as const;
const SPLIT = [...SALES, 'share', 'each', 'best', 'more', 'usual', 'guests'] as const;
const CHANNELS = [...SPLIT, 'orders', 'versus'] as const;
const SPENT = ['cost', 'pay', 'share', 'sales', 'money', 'each', 'branch'] as const;
const BUSY = ['best', 'busy', 'crowded'] as const;
const LISTED = ['howMany', 'guests', 'who', 'branch', 'where'] as const;
const UNSOLD = [...SALES, 'branch', 'who', 'where', 'till', 'howMany', 'orders', 'open'] as const;
const KINDS = ['day_close', 'money_note', 'alarm', 'stock', 'people'] as const;

/** Tried in order. */
export const TOPIC_RULES: readonly TopicRule[] = [
  { topic: 'custom', needs: [['customCard']], allows: [...SALES, 'share'] },
  { topic: 'takings', focus: 'each', needs: [['branch'], ['howMuch']], allows: SALES },
  { topic: 'takings', needs: [[...SALES, 'trend', 'crowded']], allows: ['till'] },
  { topic: 'takings', needs: [['trend']], allows: [...SALES, 'share', 'usual', 'more'] },
  { topic: 'takings', needs: [['more'], SALES] },
  {
    topic: 'takings',
    focus: 'best',
    needs: [
      [...BUSY, 'more'],
      ['branch', 'who', 'where'],
    ],
    allows: RANKED,
  },
  { topic: 'takings', focus: 'worst', needs: [['worst'], ['branch', 'who', 'where']], allows: RANKED },
  { topic: 'takings', focus: 'worst', needs: [['last'], ['who', 'which'], ['who', 'branch']] },
  {
    topic: 'branches_selling',
    needs: [
      ['branch', 'who', 'till'],
      ['sell', 'open'],
    ],
    allows: ['howMany', 'each'],
  },
  { topic: 'branches_selling', needs: [['open']], allows: ['each', 'branch', 'till', ...SALES] },
  { topic: 'branches_selling', needs: [['howMany'], ['branch']], allows: SALES },
  {
    topic: 'takings',
    focus: 'each',
    needs: [['branch']],
    allows: [...SALES, 'each', 'trend', 'share', 'best', 'worst', 'who'],
  },
  { topic: 'takings', focus: 'each', needs: [['who'], ['trend']], allows: SALES },
  { topic: 'brands', focus: 'worst', needs: [['brand'], ['worst']], allows: RANKED },
  { topic: 'brands', needs: [['brand']], allows: [...RANKED, 'best', 'more', 'share'] },
  { topic: 'brands', needs: [['brand'], ['trend', 'versus']], allows: [...SALES, 'each'] },
  {
    topic: 'top_seller',
    needs: [['best'], ['sell', 'item', 'food']],
    allows: ['sales', 'guests', 'orders', 'usual'],
  },
  { topic: 'top_seller', needs: [['more'], ['item'], ['sell', 'orders']], allows: ['guests'] },
  { topic: 'top_seller', needs: [['best', 'more'], ['guests'], ['orders']], allows: ['sell', 'usual'] },
  { topic: 'top_seller', needs: [['item'], ['sell'], ['which']] },
  {
    topic: 'busiest_hour',
    needs: [
      ['hour', 'when'],
      [...BUSY, 'each', 'more'],
    ],
    allows: [...SALES, 'usual', 'guests', 'orders'],
  },
  { topic: 'busiest_hour', needs: [['busy']], allows: ['sales'] },
  { topic: 'day_by_day', needs: [['dayUnit'], [...BUSY, 'each', 'more']], allows: [...SALES, 'when'] },
  { topic: 'month_by_month', needs: [['monthUnit'], [...BUSY, 'each', 'more']], allows: [...SALES, 'when'] },
  { topic: 'payment', focus: 'named', needs: [METHODS], allows: [...SPLIT, 'pay', 'payment', 'versus'] },
  { topic: 'payment', needs: [['payment']], allows: [...SPLIT, 'pay'] },
  { topic: 'payment', needs: [['pay'], ['guests', 'status']], allows: ['best', 'more', 'usual'] },
  {
    topic: 'delivery_platforms',
    focus: 'named',
    needs: [APPS, ['commission', 'keep', 'cost', 'pay']],
    allows: ['apps', 'delivery', 'share', 'money', 'sales'],
  },
  {
    topic: 'delivery_platforms',
    needs: [['apps'], ['keep', 'cost', 'pay']],
    allows: ['commission', 'each', 'share', 'money', 'sales', 'best', 'more'],
  },
  {
    topic: 'delivery_platforms',
    needs: [['commission']],
    allows: ['apps', 'delivery', 'pay', 'cost', 'each', 'share', 'money', 'keep', 'sales', 'best', 'more'],
  },
  { topic: 'delivery_apps', focus: 'named', needs: [APPS], allows: [...CHANNELS, 'apps', 'delivery'] },
  { topic: 'delivery_apps', needs: [['apps']], allows: [...CHANNELS, 'delivery'] },
  { topic: 'order_types', focus: 'named', needs: [ORDER_TYPES], allows: [...CHANNELS, 'orderType'] },
  { topic: 'order_types', needs: [['orderType']], allows: CHANNELS },
  { topic: 'order_types', needs: [['orders'], ['each']] },
  { topic: 'loyalty', needs: [['loyalty']], allows: [...SALES, 'share', 'guests', 'cost'] },
  { topic: 'food_cost', needs: [['food'], ['cost', 'pay']], allows: SPENT },
  {
    topic: 'payroll',
    needs: [['payroll']],
    allows: ['staff', ...SPENT],
  },
  { topic: 'payroll', needs: [['staff'], ['cost', 'pay', 'share']], allows: SPENT },
  { topic: 'month_kept', needs: [['profit', 'keep']], allows: ['money', 'share', 'sales', 'more'] },
  { topic: 'complaints', needs: [['complaints']], allows: LISTED },
  { topic: 'reviews', needs: [['reviews']], allows: [...LISTED, 'complaints'] },
  { topic: 'needs_look', needs: [['silent']], allows: UNSOLD },
  {
    topic: 'needs_look',
    needs: [['not'], ['branch', 'who', 'till'], [...SALES, 'open', 'orders']],
    allows: UNSOLD,
  },
  {
    topic: 'needs_look',
    focus: 'attention',
    needs: [['attention']],
    allows: ['branch', 'who', 'where', 'sales', 'till'],
  },
  {
    topic: 'inbox',
    focus: 'named',
    needs: [KINDS],
    allows: ['inbox', 'open', 'howMany', 'attention', 'item', 'branch', 'till'],
  },
  { topic: 'inbox', needs: [['inbox']], allows: ['open', 'howMany', 'attention', 'item'] },
];

/** Topics with a window of their own. The first period is the one reported; any not listed is refused. */
export const OWN_WINDOW: Partial<Record<Topic, readonly (Period | 'twelveMonths')[]>> = {
  needs_look: ['today'],
  branches_selling: ['today'],
  inbox: ['today'],
  last7: ['last7'],
  day_by_day: ['last7'],
  vs_previous7: ['last7'],
  month_so_far: ['month'],
  month_kept: ['month'],
  food_cost: ['month'],
  delivery_platforms: ['month'],
  payroll: ['month'],
  month_by_month: ['twelveMonths'],
};

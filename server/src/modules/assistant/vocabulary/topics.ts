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
const RANKED = [...SALES, 'who', 'where', 'busy', 'each'] as const;
const SPLIT = [...SALES, 'share', 'each', 'best', 'guests'] as const;
const LISTED = ['howMany', 'guests', 'who'] as const;
const KINDS = ['day_close', 'money_note', 'alarm', 'stock', 'people'] as const;

/** Tried in order. */
export const TOPIC_RULES: readonly TopicRule[] = [
  { topic: 'custom', needs: [['customCard']], allows: [...SALES, 'share'] },
  { topic: 'takings', focus: 'each', needs: [['branch'], ['howMuch']], allows: SALES },
  { topic: 'takings', needs: [[...SALES, 'trend']] },
  {
    topic: 'takings',
    focus: 'best',
    needs: [
      ['best', 'busy'],
      ['branch', 'who', 'where'],
    ],
    allows: RANKED,
  },
  { topic: 'takings', focus: 'worst', needs: [['worst'], ['branch', 'who', 'where']], allows: RANKED },
  {
    topic: 'branches_selling',
    needs: [
      ['branch', 'who'],
      ['sell', 'open'],
    ],
    allows: ['howMany'],
  },
  { topic: 'branches_selling', needs: [['open']], allows: ['each', 'branch', 'sell'] },
  { topic: 'branches_selling', needs: [['howMany'], ['branch']], allows: ['sales'] },
  {
    topic: 'takings',
    focus: 'each',
    needs: [['branch']],
    allows: [...SALES, 'each', 'trend', 'share', 'best', 'worst'],
  },
  { topic: 'brands', focus: 'worst', needs: [['brand'], ['worst']], allows: RANKED },
  { topic: 'brands', needs: [['brand']], allows: [...RANKED, 'best', 'share'] },
  { topic: 'top_seller', needs: [['best'], ['sell', 'item', 'food']], allows: ['sales', 'guests', 'orders'] },
  {
    topic: 'busiest_hour',
    needs: [
      ['hour', 'when'],
      ['best', 'busy', 'each'],
    ],
    allows: SALES,
  },
  { topic: 'busiest_hour', needs: [['busy']] },
  { topic: 'day_by_day', needs: [['dayUnit'], ['best', 'busy', 'each']], allows: [...SALES, 'when'] },
  { topic: 'month_by_month', needs: [['monthUnit'], ['best', 'busy', 'each']], allows: [...SALES, 'when'] },
  { topic: 'payment', focus: 'named', needs: [METHODS], allows: [...SPLIT, 'pay', 'payment', 'versus'] },
  { topic: 'payment', needs: [['payment']], allows: [...SPLIT, 'pay'] },
  { topic: 'payment', needs: [['pay'], ['guests', 'status']], allows: ['best'] },
  {
    topic: 'delivery_platforms',
    focus: 'named',
    needs: [APPS, ['commission', 'keep', 'cost', 'pay']],
    allows: ['apps', 'delivery', 'share', 'money'],
  },
  { topic: 'delivery_platforms', needs: [['apps'], ['keep', 'cost', 'pay']], allows: ['commission', 'each'] },
  {
    topic: 'delivery_platforms',
    needs: [['commission']],
    allows: ['apps', 'delivery', 'pay', 'cost', 'each', 'share', 'money', 'keep'],
  },
  { topic: 'delivery_apps', focus: 'named', needs: [APPS], allows: [...SPLIT, 'apps', 'delivery', 'versus'] },
  { topic: 'delivery_apps', needs: [['apps']], allows: [...SPLIT, 'delivery'] },
  { topic: 'order_types', focus: 'named', needs: [ORDER_TYPES], allows: [...SPLIT, 'orderType', 'versus'] },
  { topic: 'order_types', needs: [['orderType']], allows: SPLIT },
  { topic: 'order_types', needs: [['orders'], ['each']] },
  { topic: 'loyalty', needs: [['loyalty']], allows: [...SALES, 'share', 'guests', 'cost'] },
  { topic: 'food_cost', needs: [['food'], ['cost']], allows: ['share', 'sales', 'each', 'branch'] },
  {
    topic: 'payroll',
    needs: [['payroll']],
    allows: ['staff', 'cost', 'pay', 'share', 'sales', 'each', 'branch'],
  },
  { topic: 'payroll', needs: [['staff'], ['cost', 'pay']], allows: ['share', 'sales', 'each', 'branch'] },
  { topic: 'month_kept', needs: [['profit', 'keep']], allows: ['money', 'share', 'sales'] },
  { topic: 'complaints', needs: [['complaints']], allows: LISTED },
  { topic: 'reviews', needs: [['reviews']], allows: [...LISTED, 'complaints'] },
  { topic: 'needs_look', needs: [['silent']], allows: ['branch', 'who', 'howMany', 'sell'] },
  { topic: 'needs_look', focus: 'attention', needs: [['attention']], allows: ['branch', 'who', 'where'] },
  {
    topic: 'inbox',
    focus: 'named',
    needs: [KINDS],
    allows: ['inbox', 'open', 'howMany', 'attention', 'item'],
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

import type { InboxItem, InboxKind } from '../inbox';
import type { BuiltInTile } from '../tiles';

export const COST_CATEGORIES = ['food', 'payroll', 'other'] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

/** The body of `POST /costs` and `PUT /costs/{id}`; each answers the OfficeCost. `DELETE /costs/{id}` is a 204. */
export interface CostInput {
  /** Null for a cost of the whole company, which counts only in All. */
  branchId: string | null;
  /** `YYYY-MM-DD` */
  date: string;
  category: CostCategory;
  /** Riyals. A supplier's credit is negative. */
  amount: number;
}

export interface OfficeCost extends CostInput {
  id: string;
  branchName: string | null;
  /** The restaurant system's id for it, or null when Head Office entered it. */
  recordId: string | null;
}

/** `GET /costs?month=YYYY-MM&cursor=`, latest date first. With no month, every cost. */
export interface OfficeCostPage {
  costs: OfficeCost[];
  nextCursor: string | null;
}

/** The body of `POST /inbox`, which answers the OfficeInboxItem. */
export interface InboxItemInput {
  kind: InboxKind;
  title: string;
  body?: string;
  branchId?: string | null;
  /** Money notes, day closes that are short or over, and items needing approval are money whatever this says. */
  isMoney?: boolean;
  needsDesktopApproval?: boolean;
  /** Required for a `day_close`, and refused for other kinds. */
  dayClose?: {
    float: number;
    expected: number;
    counted: number;
    payments?: { method: string; amount: number }[];
  } | null;
  /** Required for a `review`, and refused for other kinds. */
  review?: { stars: number; text?: string; channel?: string } | null;
}

export interface OfficeInboxItem extends InboxItem {
  /** Rises whenever the content changes. A decision names the revision that was on screen. */
  revision: number;
  /** The owner who marked it handled, and when. */
  handledBy: string | null;
  handledAt: string | null;
  /** When it was approved or declined. */
  decidedAt: string | null;
}

/** `GET /inbox?kind=&status=open|handled&approval=pending|approved|declined&cursor=`, newest first. */
export interface OfficeInboxPage {
  items: OfficeInboxItem[];
  nextCursor: string | null;
}

/**
 * The body of `POST /inbox/{id}/decision`, which answers the OfficeInboxItem. It is a 409 when the item has
 * changed since that revision, or has been decided the other way: load the list again.
 */
export interface InboxDecision {
  approval: 'approved' | 'declined';
  revision: number;
}

export interface TileChoice {
  /** A built-in tile's type, or a custom card's id. */
  id: string;
  type: BuiltInTile | 'custom';
  title: string;
  /** What it answers: "Which brand leads?" */
  question: string;
}

/** `GET /tiles`, and the answer to `PUT /tiles {tiles: [id, …]}`. */
export interface TileSetup {
  /** The ids on Home, in order. */
  tiles: string[];
  /** Every built-in tile and custom card, on Home or not. */
  available: TileChoice[];
}

/** What a custom card sums: items, payment methods, order types or delivery apps. */
export const CARD_SOURCES = ['item', 'payment', 'orderType', 'deliveryApp'] as const;
export type CardSource = (typeof CARD_SOURCES)[number];

export const CARD_LIMITS = { cards: 50, names: 200, titleLength: 60 } as const;

/**
 * The body of `POST /custom-cards` and `PUT /custom-cards/{id}`; each answers the CustomCard. A new card goes
 * to the end of Home. `DELETE /custom-cards/{id}` is a 204, and takes it off Home.
 */
export interface CustomCardInput {
  title: string;
  titleAr?: string | null;
  source: CardSource;
  /** One or more of the names that sales have carried. */
  names: string[];
}

export interface CustomCard extends CustomCardInput {
  id: string;
  titleAr: string | null;
}

/** `GET /custom-cards` */
export interface CustomCardList {
  cards: CustomCard[];
}

/** `GET /custom-cards/names?source=&search=`: the first 500 that match, in alphabetical order. */
export interface CardNames {
  names: string[];
  /** True when more match than are listed. */
  more: boolean;
}

import type { Language } from '../locale';
import type { Period, ScopeKey } from './dashboard';
import type { Tile } from './tiles';

export const QUESTION_MAX_LENGTH = 500;
export const CONTEXT_TURNS = 10;

export interface Understood {
  /** `takings`, `inbox`, `reviews` or a tile type. */
  topic: string;
  scope: ScopeKey;
  /** One of the five periods, `YYYY-MM-DD` or `YYYY-MM`. */
  period: string;
}

export interface AssistantTurn {
  id: string;
  conversationId: string;
  role: 'user' | 'assistant';
  text: string;
  cards: Tile[];
  createdAt: string;
  flaggedWrong: boolean;
  understood?: Understood | null;
  /** The part of the topic that was asked for, such as the worst branch, which a follow-up keeps. */
  focus?: string | undefined;
  /** The language that an answer is written in, and so the voice that reads it. */
  lang?: Language;
}

/** `POST /assistant/ask`, which answers with an AssistantTurn. */
export interface AssistantQuestion {
  conversationId: string;
  text: string;
  /** Earlier turns, oldest first. Their `cards` may be left empty. */
  lastTurns: AssistantTurn[];
  lang: Language;
  /** What Home shows, as the starting context. */
  scope: ScopeKey;
  period: Period;
}

import { BUILT_IN_TILES, type ScopeKey, type Understood } from '@owner-dashboard/shared';
import { choiceOf } from './understanding/periods';
import { after, understand, type Context, type Query, type Setting } from './understanding/understand';
import type { Topic } from './vocabulary/topics';

/** An earlier turn, as far as it is read. It comes from the phone, so nothing in it is trusted. */
export interface EarlierTurn {
  role: 'user' | 'assistant';
  text: string;
  understood?: Understood | null;
  focus?: string;
}

const TOPICS: readonly Topic[] = [...BUILT_IN_TILES, 'takings', 'custom', 'inbox', 'reviews'];

const knownScope = (key: string, { names }: Setting): ScopeKey | undefined =>
  names.named.flatMap((each) => (each.kind === 'card' ? [] : each.scope)).find((scope) => scope === key);

/** What an answer says that it understood, if all of that still exists. */
function queryOf({ understood, focus: given }: EarlierTurn, replayed: Query, setting: Setting): Query | null {
  const topic = TOPICS.find((each) => each === understood?.topic);
  const scope = understood && knownScope(understood.scope, setting);
  if (!topic || !scope || !choiceOf(understood.period, setting.today)) return null;
  const focus = given ?? (replayed.topic === topic ? replayed.focus : undefined);
  if (topic === 'custom' && !setting.names.named.some((each) => each.kind === 'card' && each.id === focus))
    return null;
  return { topic, focus, scope, period: understood.period };
}

/** Starts from what Home shows and reads the questions again. An answer's own account of itself wins. */
export function contextOf(
  home: { scope: string; period: string },
  turns: readonly EarlierTurn[],
  setting: Setting,
): Context {
  let context: Context = {
    query: { topic: 'takings', scope: knownScope(home.scope, setting) ?? 'all', period: home.period },
    opening: true,
  };
  for (const turn of turns) {
    const query = turn.role === 'assistant' && queryOf(turn, context.query, setting);
    if (query) context = { query };
    else if (turn.role === 'user') context = after(context, understand(turn.text, context, setting));
  }
  return context;
}

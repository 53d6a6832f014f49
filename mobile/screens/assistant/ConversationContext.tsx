import { CONTEXT_TURNS, type AssistantQuestion, type AssistantTurn } from '@owner-dashboard/shared';
import { createContext, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useConnection } from '../../context/ConnectionContext';
import { useLocale } from '../../context/LocaleContext';
import { useProvided } from '../../hooks/useProvided';

/** The question that has no answer yet. */
interface Pending {
  question: AssistantQuestion;
  stage: 'asking' | 'needs_sign_in' | 'failed';
  /** The server's own words, when it refused. */
  refusal?: string;
}

interface Conversation {
  turns: AssistantTurn[];
  pending: Pending | null;
  /** What is typed but not yet asked. */
  draft: string;
  setDraft: (draft: string) => void;
  ask: (question: Pick<AssistantQuestion, 'text' | 'scope' | 'period'>) => void;
  retry: () => void;
  /** Resolves to whether Head Office now has the report. */
  flag: (turnId: string) => Promise<boolean>;
}

const ConversationContext = createContext<Conversation | null>(null);

function turnOf({ conversationId, text }: AssistantQuestion, answer: AssistantTurn): AssistantTurn {
  const { id, createdAt } = answer;
  return { id: `q-${id}`, conversationId, role: 'user', text, cards: [], createdAt, flaggedWrong: false };
}

/** Sits inside the gate and above the stack: it outlives the modal, and a wipe ends it. Nothing is stored. */
export function ConversationProvider({ children }: { children: ReactNode }): ReactElement {
  const { active, request } = useConnection();
  const { language } = useLocale();
  const [conversationId] = useState(() => Date.now().toString(36));
  const [turns, setTurns] = useState<AssistantTurn[]>([]);
  const [pending, setPending] = useState<Pending | null>(null);
  const [draft, setDraft] = useState('');

  const send = useCallback(
    async (question: AssistantQuestion, { afterSignIn = false } = {}): Promise<void> => {
      setPending({ question, stage: 'asking' });
      const result = await request<AssistantTurn>({ method: 'POST', path: '/assistant/ask', body: question });
      if (result.ok) {
        setTurns((earlier) => [...earlier, turnOf(question, result.data), result.data]);
        return setPending(null);
      }
      const { problem } = result;
      setPending({
        question,
        stage: problem.kind === 'expired' && !afterSignIn ? 'needs_sign_in' : 'failed',
        refusal: problem.kind === 'refused' ? problem.reply.message : undefined,
      });
    },
    [request],
  );

  useEffect(() => {
    if (active && pending?.stage === 'needs_sign_in') void send(pending.question, { afterSignIn: true });
  }, [active, pending, send]);

  const conversation: Conversation = {
    turns,
    pending,
    draft,
    setDraft,
    ask(question) {
      const lastTurns = turns.slice(-CONTEXT_TURNS).map((turn) => ({ ...turn, cards: [] }));
      void send({ ...question, conversationId, lastTurns, lang: language });
    },
    retry() {
      if (pending) void send(pending.question);
    },
    async flag(turnId) {
      const { ok } = await request({ method: 'POST', path: '/assistant/flag', body: { turnId } });
      if (ok)
        setTurns((all) => all.map((turn) => (turn.id === turnId ? { ...turn, flaggedWrong: true } : turn)));
      return ok;
    },
  };
  return <ConversationContext value={conversation}>{children}</ConversationContext>;
}

export const useConversation = (): Conversation => useProvided(ConversationContext);

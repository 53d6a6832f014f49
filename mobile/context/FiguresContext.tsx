import { scopeKey, type Period, type Scope, type ScopeKey } from '@owner-dashboard/shared';
import {
  createContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useProvided } from '../hooks/useProvided';

/** What Home, the tile pages and the assistant are all looking at. */
export interface Figures {
  scope: ScopeKey;
  /** The chosen brand's or branch's name; null for the whole company. */
  scopeName: string | null;
  period: Period;
  /** Null chooses the whole company. */
  chooseScope: (scope: Scope | null) => void;
  choosePeriod: (period: Period) => void;
  /** Milliseconds by which the server's clock was last seen to run ahead of the phone's. */
  serverLead: RefObject<number>;
}

const FiguresContext = createContext<Figures | null>(null);

export function FiguresProvider({ children }: { children: ReactNode }): ReactElement {
  const [chosen, chooseScope] = useState<Scope | null>(null);
  const [period, choosePeriod] = useState<Period>('today');
  const serverLead = useRef(0);
  const figures = useMemo<Figures>(
    () => ({
      scope: chosen ? scopeKey(chosen) : 'all',
      scopeName: chosen?.label ?? null,
      period,
      chooseScope,
      choosePeriod,
      serverLead,
    }),
    [chosen, period],
  );
  return <FiguresContext value={figures}>{children}</FiguresContext>;
}

export const useFigures = (): Figures => useProvided(FiguresContext);

import { localeTag } from '@owner-dashboard/shared';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useProvided } from '../hooks/useProvided';
import { Gatekeeper, type PhoneState } from '../services/gatekeeper';
import { useLocale } from './LocaleContext';

const GateContext = createContext<Gatekeeper | null>(null);

export function GateProvider({ children }: { children: ReactNode }): ReactElement {
  const [keeper] = useState(() => new Gatekeeper());
  useEffect(() => keeper.start(), [keeper]);
  return <GateContext value={keeper}>{children}</GateContext>;
}

/** For the gate's own screens. Those behind it use `useConnection`. `language` is for `Accept-Language`. */
export function useGate(): PhoneState & { keeper: Gatekeeper; language: string } {
  const keeper = useProvided(GateContext);
  const state = useSyncExternalStore(keeper.state.subscribe, keeper.state.get);
  return { ...state, keeper, language: localeTag(useLocale().format) };
}

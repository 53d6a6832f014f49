import { hostOf } from '@owner-dashboard/shared';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useProvided } from '../hooks/useProvided';
import type { ApiCall } from '../services/api.types';
import { showsFigures, stageOf, type Pairing } from '../session/gate';
import type { Connection } from './connection.types';
import { useGate } from './GateContext';

const ConnectionContext = createContext<Connection | null>(null);

export function ConnectionProvider({
  pairing,
  children,
}: {
  pairing: Pairing;
  children: ReactNode;
}): ReactElement {
  const { keeper, gate, company, online, language } = useGate();
  const open = stageOf(gate) === 'figures';
  const active = showsFigures(gate);

  // The name outlasts an expired session, since the screens stay in place behind the PIN.
  const [ownerName, setOwnerName] = useState('');
  if (gate.session && gate.session.ownerName !== ownerName) setOwnerName(gate.session.ownerName);

  const request = useCallback(
    <Data,>(call: ApiCall) => keeper.request<Data>(call, language),
    [keeper, language],
  );
  const refreshCompany = useCallback(() => void keeper.refreshCompany(language), [keeper, language]);
  // An unlock or a change of network makes a refresh due, but it waits while the app is in the background.
  const due = useRef(true);
  useEffect(() => void (due.current = true), [open, online, refreshCompany]);
  useEffect(() => {
    if (!active || !due.current) return;
    due.current = false;
    refreshCompany();
  }, [active, online, refreshCompany]);

  const connection = useMemo<Connection>(
    () => ({
      serverName: pairing.serverName,
      host: hostOf(pairing.serverUrl),
      deviceName: pairing.deviceName,
      ownerName,
      company,
      refreshCompany,
      active,
      online,
      request,
    }),
    [pairing, ownerName, company, refreshCompany, active, online, request],
  );
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export const useConnection = (): Connection => useProvided(ConnectionContext);

import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { api, refusalOf, SESSION_KEY } from '../../services/api';
import { SetUp, SignIn } from './forms';

type Standing = 'signed_in' | 'signed_out' | 'not_set_up';

async function loadStanding(): Promise<Standing> {
  try {
    await api.get('/session');
    return 'signed_in';
  } catch (error) {
    const code = refusalOf(error)?.error;
    if (code === 'signed_out' || code === 'not_set_up') return code;
    throw error;
  }
}

/** When a session lapses, sign-in covers the page rather than replacing it, so a half-typed form survives. */
export function Gate({ children }: { children: ReactNode }): ReactElement {
  const query = useQuery({ queryKey: SESSION_KEY, queryFn: loadStanding });
  const [entered, setEntered] = useState(false);
  if (query.data === 'signed_in' && !entered) setEntered(true);
  if (!query.data) return <Loaded query={query}>{() => null}</Loaded>;
  return (
    <>
      {entered && children}
      {query.data === 'signed_out' && <SignIn lapsed={entered} />}
      {query.data === 'not_set_up' && <SetUp />}
    </>
  );
}

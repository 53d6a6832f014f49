import type { OfficeCompany } from '@owner-dashboard/shared';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Loaded } from '../components/Loaded';
import { useResource } from '../hooks/server';

interface Company extends OfficeCompany {
  /** An instant on the company's wall clock: "6 Jan 2027, 13:05". */
  timeText(instant: string): string;
  /** `YYYY-MM-DD` on the company's calendar. */
  today: string;
  /** The server's clock less this computer's, in milliseconds. */
  clockLead: number;
}

const CompanyContext = createContext<Company | null>(null);

function withClock(company: OfficeCompany, loadedAt: number): Company {
  const { timeZone } = company;
  const now = Date.parse(company.now);
  const times = new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  return {
    ...company,
    timeText: (instant) => times.format(Date.parse(instant)),
    // Swedish writes dates in the ISO order.
    today: new Intl.DateTimeFormat('sv-SE', { timeZone }).format(now),
    clockLead: now - loadedAt,
  };
}

export function CompanyProvider({ children }: { children: ReactNode }): ReactElement {
  const query = useResource<OfficeCompany>('/company');
  if (!query.data) return <Loaded query={query}>{() => null}</Loaded>;
  return <CompanyContext value={withClock(query.data, query.dataUpdatedAt)}>{children}</CompanyContext>;
}

export function useCompany(): Company {
  const company = useContext(CompanyContext);
  if (!company) throw new Error('This page is outside CompanyProvider.');
  return company;
}

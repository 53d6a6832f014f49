import { useEffect, useState } from 'react';
import type { LiveResource } from '../../context/connection.types';
import { useFigures } from '../../context/FiguresContext';
import { useLocale } from '../../context/LocaleContext';
import { isFromAnotherDay, stampLabel, type Stamp } from './companyTime';

/** Long enough for a healthy server to answer, so that the banner does not jolt the page on every change. */
const BANNER_DELAY_MS = 700;
const TICK_MS = 30_000;

interface Freshness {
  /** The server's time, as nearly as the phone knows it. */
  now: number;
  /** The figures were kept from another day, so "today" and "yesterday" would be untrue of them. */
  dated: boolean;
  /** When the figures were true; with the date if they are `dated`. */
  updated: string;
  showBanner: boolean;
}

/** How old a resource's figures are, on the company's clock. */
export function useFreshness({ data, live, loading }: LiveResource<Stamp>): Freshness {
  const { format } = useLocale();
  const { serverLead } = useFigures();
  const [, tick] = useState(0);
  const [waitedFor, setWaitedFor] = useState<Stamp | null>(null);
  const liveAsOf = live && data ? Date.parse(data.asOf) : null;

  useEffect(() => {
    if (liveAsOf !== null) {
      serverLead.current = liveAsOf - Date.now();
      return;
    }
    // Midnight has to be noticed even when nothing arrives.
    const timer = setInterval(() => tick((count) => count + 1), TICK_MS);
    return () => clearInterval(timer);
  }, [liveAsOf, serverLead]);

  useEffect(() => {
    if (!loading || !data) return;
    const timer = setTimeout(() => setWaitedFor(data), BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [loading, data]);

  const now = liveAsOf ?? Date.now() + serverLead.current;
  const dated = !!data && isFromAnotherDay(data, now);
  return {
    now,
    dated,
    updated: data ? stampLabel(format, data, dated) : '',
    showBanner: !!data && !live && (!loading || dated || waitedFor === data),
  };
}

export const POLL_MS = 30_000;
const BACKED_OFF_MS = 60_000;
const FAILURES_BEFORE_BACK_OFF = 3;

export interface Poller {
  /** Asks now, in place of any ask still under way. */
  now: () => Promise<void>;
  stop: () => void;
}

/** From the first `now`, asks on a beat counted from the start of each ask. Only the newest ask is reported. */
export function createPoller<Result extends { ok: boolean }>(
  ask: () => Promise<Result>,
  report: (result: Result) => void,
): Poller {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let newest = 0;
  let failures = 0;

  const stop = (): void => {
    clearTimeout(timer);
    newest += 1;
  };
  const now = async (): Promise<void> => {
    stop();
    const turn = newest;
    const began = performance.now();
    const result = await ask();
    if (turn !== newest) return;
    failures = result.ok ? 0 : failures + 1;
    const beat = failures >= FAILURES_BEFORE_BACK_OFF ? BACKED_OFF_MS : POLL_MS;
    timer = setTimeout(() => void now(), beat - (performance.now() - began));
    report(result);
  };

  return { now, stop };
}

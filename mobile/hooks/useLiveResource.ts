import { useCallback, useContext, useLayoutEffect, useRef, useState } from 'react';
import type { LiveResource } from '../context/connection.types';
import { useGate } from '../context/GateContext';
import { ScreenContext } from '../context/ScreenContext';
import { afterPaint } from '../services/afterPaint';
import type { ApiCall } from '../services/api.types';
import { POLL_MS, createPoller, type Poller } from '../services/poller';
import { showsFigures } from '../session/gate';

interface Options {
  /** False keeps the replies out of the snapshot cache. */
  cache?: boolean;
  /** Polls while another screen is on top, too, and still asks at once when its own is back in front. */
  alwaysPoll?: boolean;
}

interface Reading<Data> extends Omit<LiveResource<Data>, 'refresh'> {
  key: string;
}

const awaiting = <Data>(key: string, data: Data | null): Reading<Data> => ({
  key,
  data,
  live: false,
  loading: true,
  problem: null,
});

export function useLiveResource<Data>(
  path: string,
  query: ApiCall['query'] = {},
  { cache = true, alwaysPoll = false }: Options = {},
): LiveResource<Data> {
  const { keeper, gate, online, language } = useGate();
  const { focused } = useContext(ScreenContext);
  const running = showsFigures(gate) && (focused || alwaysPoll);
  const search = JSON.stringify(query, Object.keys(query).sort());
  const key = `${language} ${path} ${search}`;

  const [stored, setReading] = useState(() => awaiting(key, keeper.peek<Data>(key)));
  const reading = stored.key === key ? stored : awaiting(key, keeper.peek<Data>(key));
  if (reading !== stored) setReading(reading);

  const lastEnded = useRef<number | null>(null);
  const poller = useRef<Poller | null>(null);
  // What was done on the screen above may have changed the data. A poller that is only now starting is
  // not there yet, because this effect comes first, and so it does not ask twice.
  useLayoutEffect(() => {
    if (focused) void poller.current?.now();
  }, [focused]);

  // Before the paint, so that figures from an hour ago are not called live even for a frame.
  useLayoutEffect(() => {
    if (!running) return;
    const { era } = keeper.gate;
    const update = (change: (last: Reading<Data>) => Reading<Data>): void =>
      setReading((last) => (last.key === key ? change(last) : last));

    const old = lastEnded.current !== null && Math.abs(Date.now() - lastEnded.current) > POLL_MS;
    if (old) update((last) => awaiting(key, last.data));
    if (!online) update((last) => ({ ...last, live: false }));
    const atHand = keeper.peek(key) !== null;
    const recalled = cache && !atHand ? keeper.recall<Data>(key) : null;
    void recalled?.then((data) => update((last) => (last.data || !data ? last : { ...last, data })));

    const call: ApiCall = { method: 'GET', path, query: JSON.parse(search) as ApiCall['query'] };
    const polling = createPoller(
      async () => {
        const result = await keeper.request<Data>(call, language);
        // Offline, the failure comes first; without this wait an error would flash before the snapshot.
        if (!result.ok) await recalled;
        return result;
      },
      (result) => {
        lastEnded.current = Date.now();
        const ended = { loading: false, live: result.ok };
        if (!result.ok) return update((last) => ({ ...last, ...ended, problem: result.problem }));
        if (cache) keeper.keep(era, key, result.data);
        update(() => ({ key, ...ended, data: result.data, problem: null }));
      },
    );
    poller.current = polling;
    const begin = (): void => void polling.now();
    // Starting a request holds up the paint, so figures that are at hand go first.
    const callOff = atHand ? afterPaint(begin) : begin();
    return () => {
      callOff?.();
      polling.stop();
      poller.current = null;
    };
  }, [keeper, running, online, key, path, search, language, cache]);

  const refresh = useCallback(async () => poller.current?.now(), []);
  const { data, live, loading, problem } = reading;
  return { data, live, loading, problem, refresh };
}

/** The current instant, in milliseconds since 1970. Nothing else on the server reads the time. */
export type Clock = () => number;

/** A clock that reads `instant` now and runs on from there. */
export function clockStartingAt(instant: number): Clock {
  const shift = instant - Date.now();
  return () => Date.now() + shift;
}

import type { Request } from 'express';

/** The signed-in owner behind a phone's request. */
export interface Caller {
  deviceId: string;
  staffId: string;
  staffName: string;
}

const callers = new WeakMap<Request, Caller>();

export function rememberCaller(request: Request, caller: Caller): void {
  callers.set(request, caller);
}

export function callerOf(request: Request): Caller {
  const caller = callers.get(request);
  if (!caller) throw new Error('This route is not behind the phone guard.');
  return caller;
}

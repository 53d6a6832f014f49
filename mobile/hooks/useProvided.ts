import { useContext, type Context } from 'react';

/** The value of a context that has none outside its provider. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('This component is outside a provider that it needs.');
  return value;
}

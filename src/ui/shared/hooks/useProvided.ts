import { useContext, type Context } from 'react';

/** A context's value, for components that exist only under its provider. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A component is used outside its provider.');
  return value;
}

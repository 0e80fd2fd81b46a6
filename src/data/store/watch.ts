import type { Store } from '@reduxjs/toolkit';

/** Calls back each time the selected value changes. Returns the function that stops it. */
export function watch<State, Value>(
  store: Store<State>,
  select: (state: State) => Value,
  onChange: (value: Value) => unknown,
) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    onChange(value);
  });
}

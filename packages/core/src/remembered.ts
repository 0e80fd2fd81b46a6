const MAX_ENTRIES = 20_000;

/** Caches a pure function of plain values. Meant for Intl, whose calls are slow on phones. */
export function remembered<Args extends (string | boolean | undefined)[], Result>(
  compute: (...args: Args) => Result,
) {
  const results = new Map<string, Result>();
  return (...args: Args): Result => {
    const key = args.join('|');
    const known = results.get(key);
    if (known !== undefined) return known;
    if (results.size >= MAX_ENTRIES) results.clear();
    const result = compute(...args);
    results.set(key, result);
    return result;
  };
}

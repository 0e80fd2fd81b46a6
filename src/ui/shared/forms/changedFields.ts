/** What an edit has to carry, or undefined if nothing differs. */
export function changedFields<Values extends object>(before: NoInfer<Values>, after: Values) {
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== before[name as keyof Values],
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Values>) : undefined;
}

const ALIKE = 0.7;
const SHORTEST_PART = 4;

const letterPairs = (key: string) =>
  new Set(Array.from({ length: key.length - 1 }, (_, at) => key.slice(at, at + 2)));

/** How alike two name keys are, from 0 to 1, by the pairs of letters that they share. */
export function likeness(one: string, other: string): number {
  if (one === other) return 1;
  const [ours, theirs] = [letterPairs(one), letterPairs(other)];
  const shared = [...ours].filter(pair => theirs.has(pair)).length;
  return (2 * shared) / (ours.size + theirs.size + 1);
}

/** Whether two name keys may be one team, mistyped or shortened. */
export function areAlike(one: string, other: string): boolean {
  const numbers = [one, other].map(key => key.replace(/\D/g, '')).filter(Boolean);
  if (new Set(numbers).size > 1) return false;
  const isPart = one.includes(other) || other.includes(one);
  return (
    (isPart && Math.min(one.length, other.length) >= SHORTEST_PART) || likeness(one, other) >= ALIKE
  );
}

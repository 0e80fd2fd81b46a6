/** Makes a line such as "Thu · 20:00 · Home", of the facts that there are. */
export const joinFacts = (facts: (string | false | 0 | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** Ceilings far above real use. Past one, a request is refused at once. */
export const LIMITS = {
  teamsPerUser: 50,
  memberships: 300,
  matches: 5000,
  expenses: 10_000,
  bodyBytes: 64 * 1024,
} as const;

/** A clock that stands still until it is moved. */
export function createTestClock(start = '2027-01-08T10:00:00.000Z') {
  let time = Date.parse(start);
  return {
    now: () => new Date(time).toISOString(),
    advance(milliseconds) {
      time += milliseconds;
      return new Date(time).toISOString();
    },
  };
}

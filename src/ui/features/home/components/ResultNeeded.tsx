export function ResultNeeded() {
  return null;
}

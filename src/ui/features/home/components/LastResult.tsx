export function LastResult() {
  return null;
}

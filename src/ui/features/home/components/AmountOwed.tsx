export function AmountOwed() {
  return null;
}

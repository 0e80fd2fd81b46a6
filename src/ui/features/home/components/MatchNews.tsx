export function MatchNews() {
  return null;
}

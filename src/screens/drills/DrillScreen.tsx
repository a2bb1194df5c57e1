export function DrillScreen() {
  return null;
}

export function DrillResultScreen() {
  return null;
}

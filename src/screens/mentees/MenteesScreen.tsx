export function MenteesScreen() {
  return null;
}

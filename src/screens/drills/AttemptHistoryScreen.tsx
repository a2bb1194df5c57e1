export function AttemptHistoryScreen() {
  return null;
}

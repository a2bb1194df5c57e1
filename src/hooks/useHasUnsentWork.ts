export function useHasUnsentWork(): boolean {
  return false;
}

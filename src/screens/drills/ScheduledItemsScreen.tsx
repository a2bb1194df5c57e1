export function ScheduledItemsScreen() {
  return null;
}

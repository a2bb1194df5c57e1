export function ChatThreadScreen() {
  return null;
}

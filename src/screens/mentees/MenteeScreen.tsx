export function MenteeScreen() {
  return null;
}

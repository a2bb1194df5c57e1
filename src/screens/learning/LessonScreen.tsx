export function LessonScreen() {
  return null;
}

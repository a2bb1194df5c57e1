export function LearningScreen() {
  return null;
}

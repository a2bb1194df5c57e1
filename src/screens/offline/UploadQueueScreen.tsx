export function UploadQueueScreen() {
  return null;
}

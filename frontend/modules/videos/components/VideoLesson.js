export function VideoLesson() {
  return null;
}

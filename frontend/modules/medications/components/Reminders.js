export function Reminders() {
  return null;
}

export function DoctorSchedule() {
  return null;
}

export function DoctorLibrary() {
  return null;
}

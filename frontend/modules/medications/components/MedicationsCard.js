export function MedicationsCard() {
  return null;
}

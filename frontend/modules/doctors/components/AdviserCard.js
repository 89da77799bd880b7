// On the Me tab: the supervising doctor, with the way to end the binding.
export function AdviserCard() {
  return null;
}

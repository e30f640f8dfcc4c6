export function ProductControls() {
  return null;
}

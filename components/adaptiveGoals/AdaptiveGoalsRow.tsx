export function AdaptiveGoalsRow() {
  return null;
}

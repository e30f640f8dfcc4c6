export function AdaptiveGoalsNotice() {
  return null;
}

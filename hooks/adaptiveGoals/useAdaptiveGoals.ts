export function useAdaptiveGoals(): void {}

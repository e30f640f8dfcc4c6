export function useGlanceCleanup(): void {}

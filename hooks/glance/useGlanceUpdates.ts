export function useGlanceUpdates(): void {}

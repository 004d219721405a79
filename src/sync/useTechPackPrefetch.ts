export function useTechPackPrefetch(): void {}

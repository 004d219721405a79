export function useLanguageSync(): void {}

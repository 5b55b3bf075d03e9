export function useBonusClaims(): void {}

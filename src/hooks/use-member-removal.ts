export function useMemberRemoval(): void {}

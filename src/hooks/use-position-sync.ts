export function usePositionSync(): void {}

export function useSocketConnection(): void {}

export function useNewViewerCount(): number {
  return 0;
}

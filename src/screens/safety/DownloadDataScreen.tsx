export function DownloadDataScreen() {
  return null;
}

export function NoticeDialog() {
  return null;
}

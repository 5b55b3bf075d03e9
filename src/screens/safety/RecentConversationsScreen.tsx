export function RecentConversationsScreen() {
  return null;
}

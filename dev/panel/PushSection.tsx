import { getConversationsOptions } from '@/services/chat-queries';
import { setDevSetting } from '../dev-settings';
import { PanelButton, PanelGroup } from './controls';
import type { SectionProps } from './section-props';

export function PushSection({ dependencies, fakes, runCommand }: SectionProps) {
  const { localNotifications, queryClient } = dependencies;

  async function sendTestPush() {
    if ((await localNotifications.getPermission()) !== 'granted') {
      throw new Error('Turn notifications on first, in Me > Settings > Notifications.');
    }
    fakes.push.emit({ title: 'Lapel', body: 'You have new activity.', data: { kind: 'viewer' } });
  }

  async function launchFromPush() {
    const list = await queryClient.fetchInfiniteQuery(getConversationsOptions(dependencies, 'all'));
    const targetId = list.pages[0]?.items[0]?.id;
    await fakes.push.setLaunchNotification({ kind: 'message', targetId });
  }

  async function refusePermission() {
    await setDevSetting('notificationPermission', 'denied');
  }

  return (
    <PanelGroup title="Push">
      <PanelButton label="Send a test push" onPress={() => runCommand(sendTestPush)} />
      <PanelButton
        label="Next start: from a message push"
        onPress={() => runCommand(launchFromPush)}
      />
      <PanelButton label="Deny permission (browser)" onPress={() => runCommand(refusePermission)} />
    </PanelGroup>
  );
}

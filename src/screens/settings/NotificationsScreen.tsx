import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { NotificationPreview } from '@/components/settings/NotificationPreview';
import { Card } from '@/components/ui/Card';
import { Notice, NoticeButton } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDependencies } from '@/context/dependencies';
import { useMe } from '@/hooks/use-me';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useOutboxEntries } from '@/hooks/use-outbox';

const notificationKinds = ['messages', 'gifts', 'viewers', 'feed'] as const;

function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { status, request } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Notice icon={BellOff} message={t(`settings.notifications.permission.${status}.message`)}>
      {status !== 'unavailable' && (
        <NoticeButton
          label={t(`settings.notifications.permission.${status}.action`)}
          onPress={request}
        />
      )}
    </Notice>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { outbox } = useDependencies();
  const { notifications } = useMe();
  const hasUnsentChanges = useOutboxEntries('notifications').length > 0;

  return (
    <Screen>
      <StackHeader title={t('settings.notifications.title')} />
      <ScrollBody>
        <NotificationPermissionNotice />
        <Section title={t('settings.notifications.sectionTitle')}>
          <Card className="py-2">
            {notificationKinds.map((kind) => (
              <SwitchRow
                key={kind}
                label={t(`settings.notifications.kinds.${kind}.label`)}
                description={t(`settings.notifications.kinds.${kind}.description`)}
                value={notifications[kind]}
                onChange={(isEnabled) => outbox.enqueue('notifications', { [kind]: isEnabled })}
              />
            ))}
          </Card>
        </Section>
        {hasUnsentChanges && <OfflineBanner message={t('common.notSavedYet')} />}
        <NotificationPreview />
      </ScrollBody>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { notificationPromptDismissed } from '@/store/chat.slice';

/** Explains notifications before the system asks. Either answer removes it for good. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, request } = useNotificationPermission();
  const isDismissed = useAppSelector((state) => state.chat.isNotificationPromptDismissed);
  if (status !== 'undetermined' || isDismissed) return null;

  const dismissPrompt = () => dispatch(notificationPromptDismissed());
  return (
    <Notice
      tone="primary"
      illustration="bell"
      title={t('chat.notifications.promptTitle')}
      message={t('chat.notifications.promptMessage')}
    >
      <View className="mt-1.5 flex-row flex-wrap gap-1">
        <Button
          size="small"
          label={t('chat.notifications.enable')}
          onPress={() => request().finally(dismissPrompt)}
        />
        <Button
          size="small"
          variant="ghost"
          label={t('chat.notifications.notNow')}
          onPress={dismissPrompt}
        />
      </View>
    </Notice>
  );
}

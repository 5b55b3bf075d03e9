import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** Shows how little a notification reveals. */
export function NotificationPreview() {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 bg-primary-tint">
      <View className="flex-row items-center gap-3 rounded-tile bg-overlay p-3">
        <Image
          source={require('@assets/images/icon.png')}
          style={{ width: 38, height: 38, borderRadius: 9 }}
          accessibilityLabel=""
        />
        <View className="flex-1">
          <View className="flex-row items-center justify-between">
            <Text variant="label">{t('common.appName')}</Text>
            <Text variant="small" className="text-muted-foreground">
              {t('settings.notifications.previewTime')}
            </Text>
          </View>
          <Text variant="caption">{t('settings.notifications.previewBody')}</Text>
        </View>
      </View>
      <View className="gap-0.5">
        <Text variant="label" className="text-primary">
          {t('settings.notifications.previewTitle')}
        </Text>
        <Text variant="caption" className="text-primary">
          {t('settings.notifications.previewMessage')}
        </Text>
      </View>
    </Card>
  );
}

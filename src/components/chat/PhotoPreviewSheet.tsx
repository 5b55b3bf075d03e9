import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { LocalPhoto } from '@/adapters/photo-files';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const PREVIEW_HEIGHT_RATIO = 0.42;

interface PhotoPreviewSheetProps {
  photo: LocalPhoto;
  recipientName: string;
  onSend(): void;
  onClose(): void;
}

/** A sent photo cannot be taken back, so the member first sees what goes to whom. */
export function PhotoPreviewSheet({
  photo,
  recipientName,
  onSend,
  onClose,
}: PhotoPreviewSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Sheet
      title={t('chat.photoPreview.title', { name: recipientName })}
      onClose={onClose}
      footer={<Button label={t('chat.photoPreview.send')} onPress={onSend} />}
    >
      <View className="gap-3">
        <View className="overflow-hidden rounded-card bg-card">
          <Image
            source={photo.uri}
            contentFit="contain"
            cachePolicy="none"
            accessible
            accessibilityLabel={t('chat.preview.photo')}
            style={{ height: height * PREVIEW_HEIGHT_RATIO }}
          />
        </View>
        <Text variant="caption" className="text-center text-muted-foreground">
          {t('chat.photoPreview.message')}
        </Text>
      </View>
    </Sheet>
  );
}

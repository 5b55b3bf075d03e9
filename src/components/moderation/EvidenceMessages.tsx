import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { EvidenceMessage, EvidencePhoto } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';
import { joinDetails } from '@/utils/text';

const PREVIEW_COUNT = 4;

/** A photo message is named by its position among the report's photos. */
function formatMessage(t: TFunction, message: EvidenceMessage, photos: EvidencePhoto[]): string {
  const photoIndex = photos.findIndex((photo) => photo.sourcePhotoId === message.sourcePhotoId);
  if (photoIndex >= 0) return t('moderation.reports.photo', { position: photoIndex + 1 });
  const attachment = message.kind !== 'text' && t(`moderation.reports.attachments.${message.kind}`);
  return joinDetails(attachment, message.text);
}

export function EvidenceMessages({
  messages,
  photos,
}: {
  messages: EvidenceMessage[];
  photos: EvidencePhoto[];
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : Math.max(0, messages.length - PREVIEW_COUNT);

  return (
    <View className="gap-1.5">
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          size="small"
          label={t('moderation.reports.earlierMessages', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {messages.slice(hiddenCount).map((message, index) => (
        <View
          key={hiddenCount + index}
          className={mergeClasses(
            'max-w-[85%] rounded-bubble px-3.5 py-2',
            message.isFromTarget
              ? 'self-start rounded-bl bg-background'
              : 'self-end rounded-br bg-primary-tint',
            message.isReported && 'border border-accent',
          )}
        >
          {message.isReported && (
            <Text variant="tiny" className="text-accent">
              {t('moderation.reports.reportedMark')}
            </Text>
          )}
          <Text
            className={mergeClasses(
              'text-[14px]',
              message.kind !== 'text' && 'font-medium text-muted-foreground',
            )}
          >
            {formatMessage(t, message, photos)}
          </Text>
        </View>
      ))}
    </View>
  );
}

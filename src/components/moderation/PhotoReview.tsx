import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Button } from '@/components/ui/Button';
import { reportReasons } from '@/constants/report-reasons';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { PhotoDecision, QueuedPhoto } from '@/services/generated/api';
import { formatModerationHistory } from '@/utils/format-moderation';
import { ModeratedMemberRow } from './ModeratedMemberRow';

const reasonIcons = {
  abuse: MessageCircleWarning,
  spam: Megaphone,
  nudity: EyeOff,
  underage: ShieldAlert,
  other: Flag,
};

interface PhotoReviewProps {
  photo: QueuedPhoto;
  onDecide(decision: PhotoDecision): void;
}

/** Shows the whole photo, uncropped. It cannot be approved before it has loaded. */
export function PhotoReview({ photo, onDecide }: PhotoReviewProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isChoosingReason, setIsChoosingReason] = useState(false);

  return (
    <View className="flex-1 gap-3">
      <View className="flex-1 overflow-hidden rounded-card bg-card">
        <AuthorizedImage
          photo={photo}
          size="full"
          contentFit="contain"
          accessibilityLabel={t('moderation.photos.pendingPhoto')}
          onLoad={() => setIsLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <ModeratedMemberRow
        member={photo.member}
        subtitle={formatModerationHistory(t, photo.member, now)}
      />
      <View className="flex-row gap-2">
        <Button
          variant="destructiveOutline"
          icon={EyeOff}
          label={t('moderation.photos.hide')}
          disabled={!isOnline}
          className="flex-1 px-3"
          onPress={() => setIsChoosingReason(true)}
        />
        <Button
          icon={Check}
          label={t('moderation.photos.approve')}
          disabled={!isOnline || !isLoaded}
          className="flex-1 px-3"
          onPress={() => onDecide({ kind: 'approvePhoto' })}
        />
      </View>
      {isChoosingReason && (
        <ActionSheet
          title={t('moderation.photos.hideTitle')}
          actions={reportReasons.map((reason) => ({
            icon: reasonIcons[reason],
            label: t(`moderation.reasons.${reason}`),
            description: t(`safety.violations.${reason}`),
            onPress: () => onDecide({ kind: 'hidePhoto', reason }),
          }))}
          onClose={() => setIsChoosingReason(false)}
        />
      )}
    </View>
  );
}

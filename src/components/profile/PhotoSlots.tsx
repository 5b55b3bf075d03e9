import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CaptionScrim } from '@/components/member/CaptionScrim';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoUpload } from '@/hooks/use-photo-uploads';
import type { OwnPhoto } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';
import { joinDetails } from '@/utils/text';
import { DRAG_DELAY_MS } from './DraggableSlot';

const SLOT_CLASSES = 'flex-1 overflow-hidden rounded-tile bg-card';
const stateIcons = { pending: Clock, hidden: EyeOff };

export function OwnPhotoSlot({
  photo,
  index,
  onPress,
}: {
  photo: OwnPhoto;
  index: number;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { state } = photo;
  const stateLabel = state !== 'approved' && t(`profile.photos.states.${state}`);
  return (
    <Touchable
      label={joinDetails(t('profile.photos.numbered', { number: index + 1 }), stateLabel)}
      accessibilityHint={t('profile.photos.optionsHint')}
      // With a long-press handler, the release that ends a drag does not count as a press.
      onLongPress={() => undefined}
      delayLongPress={DRAG_DELAY_MS}
      onPress={onPress}
      className={mergeClasses(SLOT_CLASSES, 'justify-end')}
    >
      <View pointerEvents="none" className="absolute inset-0">
        <AuthorizedImage photo={photo} size="tile" style={StyleSheet.absoluteFill} />
      </View>
      {state !== 'approved' && (
        <>
          <CaptionScrim />
          <View className="flex-row items-center gap-1 p-2">
            <Icon icon={stateIcons[state]} size={12} color="white" />
            <Text
              variant="tiny"
              maxFontSizeMultiplier={1.3}
              className="shrink font-medium text-white"
            >
              {stateLabel}
            </Text>
          </View>
        </>
      )}
      {index === 0 && (
        <Badge
          tone="primary"
          label={t('profile.photos.main')}
          className="absolute left-1.5 top-1.5"
        />
      )}
    </Touchable>
  );
}

interface UploadSlotProps {
  upload: PhotoUpload;
  onRetry(): void;
  onDiscard(): void;
}

export function UploadSlot({ upload, onRetry, onDiscard }: UploadSlotProps) {
  const { t } = useTranslation();
  const percent = Math.round(upload.progress * 100);
  return (
    <View className={SLOT_CLASSES}>
      <Image
        source={upload.photo.uri}
        cachePolicy="none"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {upload.hasFailed ? (
        <>
          <Touchable
            label={t('profile.photos.retryUpload')}
            onPress={onRetry}
            className="flex-1 items-center justify-center gap-1.5 bg-black/60 px-1 pt-4"
          >
            <Icon icon={RotateCw} color="white" />
            <Text variant="small" className="text-center font-semibold text-white">
              {t('common.retry')}
            </Text>
          </Touchable>
          <Touchable
            label={t('profile.photos.discardUpload')}
            onPress={onDiscard}
            className="absolute right-0 top-0 size-11 items-end p-2"
          >
            <Icon icon={X} size={18} color="white" />
          </Touchable>
        </>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('profile.photos.uploading')}
          aria-valuenow={percent}
          className="flex-1 justify-end gap-1.5 bg-black/60 p-2.5"
        >
          <Text variant="tiny" maxFontSizeMultiplier={1.3} className="text-white">
            {t('profile.photos.uploading')}
          </Text>
          <View className="h-1 rounded-full bg-white/40">
            <View className="h-1 min-w-1 rounded-full bg-white" style={{ width: `${percent}%` }} />
          </View>
        </View>
      )}
    </View>
  );
}

/** A screen reader gets only the next free slot, since all of them do the same. */
export function EmptySlot({ isNext, onPress }: { isNext: boolean; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('profile.photos.add')}
      aria-hidden={!isNext}
      onPress={onPress}
      className={mergeClasses(
        SLOT_CLASSES,
        'items-center justify-center border border-dashed',
        isNext ? 'border-primary' : 'border-transparent',
      )}
    >
      <Icon icon={Plus} size={26} color={isNext ? 'primary' : 'border'} />
    </Touchable>
  );
}

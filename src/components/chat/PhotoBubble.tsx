import { Image } from 'expo-image';
import Eye from 'lucide-react-native/icons/eye';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoViewer } from '@/components/profile/PhotoViewer';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDependencies } from '@/context/dependencies';
import { useUploadProgress } from '@/hooks/use-photo-message';
import type { MessagePhoto } from '@/services/generated/api';
import type { UnsentPhoto } from '@/store/outbox/chat.handlers';
import { mergeClasses } from '@/utils/class-names';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.6;
const FRAME_CLASSES = 'w-56 items-center justify-center overflow-hidden rounded-bubble bg-card';

/** A very tall or wide photo is cropped in its bubble, and whole in the viewer. */
function getFrameStyle({ width, height }: { width: number; height: number }) {
  return { aspectRatio: Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height)) };
}

function PhotoCaption({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="min-h-9 max-w-[90%] flex-row items-center gap-2 rounded-full bg-black/60 px-3.5">
      {children}
      <Text variant="caption" className="shrink font-semibold text-white">
        {label}
      </Text>
    </View>
  );
}

interface PhotoBubbleProps {
  /** Null when the photo was removed. */
  photo: MessagePhoto | null;
  isOwn: boolean;
  isBlurred: boolean;
  onLongPress(): void;
}

/** A blurred photo is only its ThumbHash: the file is not loaded until the member asks for it. */
export function PhotoBubble({ photo, isOwn, isBlurred, onLongPress }: PhotoBubbleProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const tailClass = isOwn ? 'rounded-br' : 'rounded-bl';

  if (!photo) {
    return (
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 rounded-bubble border border-border px-3.5 py-2',
          tailClass,
        )}
      >
        <Icon icon={ImageOff} size={16} color="muted-foreground" />
        <Text className="text-muted-foreground">{t('chat.message.photoRemoved')}</Text>
      </View>
    );
  }

  const isHidden = isBlurred && !isRevealed;
  return (
    <>
      <Touchable
        label={t(isHidden ? 'chat.message.revealPhoto' : 'chat.message.openPhoto')}
        onPress={() => (isHidden ? setIsRevealed(true) : setIsViewerOpen(true))}
        onLongPress={onLongPress}
        className={mergeClasses(FRAME_CLASSES, tailClass)}
        style={getFrameStyle(photo)}
      >
        {isHidden ? (
          <>
            <Image
              placeholder={{ thumbhash: photo.thumbhash }}
              placeholderContentFit="cover"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
            <PhotoCaption label={t('chat.message.revealPhoto')}>
              <Icon icon={Eye} size={16} color="white" />
            </PhotoCaption>
          </>
        ) : (
          <AuthorizedImage photo={photo} size="full" style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
      {isViewerOpen && <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

interface UnsentPhotoBubbleProps {
  clientId: string;
  photo: UnsentPhoto;
  hasFailed: boolean;
}

export function UnsentPhotoBubble({ clientId, photo, hasFailed }: UnsentPhotoBubbleProps) {
  const { t } = useTranslation();
  const { photoFiles } = useDependencies();
  const progress = useUploadProgress(clientId);
  return (
    <View className={mergeClasses(FRAME_CLASSES, 'rounded-br')} style={getFrameStyle(photo)}>
      <Image
        source={photoFiles.getKeptUri(photo.fileKey)}
        cachePolicy="memory"
        accessible
        accessibilityLabel={t('chat.preview.photo')}
        style={StyleSheet.absoluteFill}
      />
      {!hasFailed && progress !== undefined && (
        <PhotoCaption
          label={t('chat.message.uploadProgress', { percent: Math.round(progress * 100) })}
        >
          <Spinner color="white" />
        </PhotoCaption>
      )}
    </View>
  );
}

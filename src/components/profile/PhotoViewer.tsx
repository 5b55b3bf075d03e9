import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/palette';
import { useDismissKeyboard } from '@/hooks/use-dismiss-keyboard';
import { useBottomGap } from '@/hooks/use-insets';
import { usePhotoGestures } from '@/hooks/use-photo-gestures';
import type { PhotoReference } from '@/services/generated/api';

interface PhotoViewerProps {
  photos: PhotoReference[];
  initialIndex?: number;
  onClose(): void;
}

interface ViewerPagerProps {
  index: number;
  photoCount: number;
  onIndexChange(index: number): void;
}

function ViewerPager({ index, photoCount, onIndexChange }: ViewerPagerProps) {
  const { t } = useTranslation();
  return (
    <View
      className="absolute flex-row items-center self-center rounded-full bg-forest-dark/80"
      style={{ bottom: useBottomGap() }}
    >
      <IconButton
        icon={ChevronLeft}
        label={t('profile.photos.previous')}
        variant="ghost"
        color="white"
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text
        variant="caption"
        aria-live="polite"
        className="min-w-12 text-center font-semibold text-white"
      >
        {t('profile.photos.counter', { number: index + 1, photoCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('profile.photos.next')}
        variant="ghost"
        color="white"
        disabled={index === photoCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

function ViewerContent({ photos, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const pager = { index, photoCount: photos.length, onIndexChange: setIndex };
  const { gesture, stripStyle, zoomStyle, backdropStyle } = usePhotoGestures({
    ...pager,
    aspectRatio: aspectRatios[index],
    onDismiss: onClose,
  });

  return (
    <View className="flex-1 overflow-hidden">
      <StatusBar style="light" />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: fixedColors.black }, backdropStyle]}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Animated.View
            style={[{ flex: 1, flexDirection: 'row', pointerEvents: 'none' }, stripStyle]}
          >
            {photos.map((photo, photoIndex) => (
              <View
                key={photo.id}
                aria-hidden={photoIndex !== index}
                className="overflow-hidden"
                style={{ width }}
              >
                <Animated.View style={[{ flex: 1 }, zoomStyle]}>
                  <AuthorizedImage
                    photo={photo}
                    size="full"
                    contentFit="contain"
                    allowDownscaling={false}
                    accessible
                    accessibilityLabel={t('profile.photos.numbered', { number: photoIndex + 1 })}
                    style={{ flex: 1 }}
                    onLoad={({ source }) =>
                      setAspectRatios((current) => ({
                        ...current,
                        [photoIndex]: source.width / source.height,
                      }))
                    }
                  />
                </Animated.View>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={X}
        label={t('common.close')}
        color="white"
        className="absolute left-4 bg-forest-dark/80"
        style={{ top: top + 8 }}
        onPress={onClose}
      />
      {photos.length > 1 && <ViewerPager {...pager} />}
    </View>
  );
}

/** Shows photos full screen, with zoom. Render it only while it is open. */
export function PhotoViewer(props: PhotoViewerProps) {
  const { t } = useTranslation();
  useDismissKeyboard();
  return (
    <Overlay label={t('profile.photos.title')} onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

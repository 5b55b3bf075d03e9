import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FACE_POSITION, MemberPhoto } from '@/components/member/MemberPhoto';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoReference } from '@/services/generated/api';
import { PhotoViewer } from './PhotoViewer';

const HEADER_HEIGHT = 60;

interface PhotoCarouselProps {
  memberId: string;
  photos: PhotoReference[];
  onIndexChange?(index: number): void;
}

/** Darkens the top of the photo for the status bar, and marks the current photo. */
function CarouselIndicator({ index, photoCount }: { index: number; photoCount: number }) {
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0">
      <LinearGradient
        colors={['rgba(0,0,0,0.45)', 'rgba(0,0,0,0)']}
        style={{ height: top + HEADER_HEIGHT + 20 }}
      />
      {photoCount > 1 && (
        <View
          className="absolute inset-x-20 flex-row justify-center gap-1"
          style={{ top: top + HEADER_HEIGHT / 2 - 2 }}
        >
          {Array.from({ length: photoCount }, (_, photoIndex) => (
            <View
              key={photoIndex}
              className={`h-1 w-7 shrink rounded-full ${photoIndex === index ? 'bg-white' : 'bg-white/45'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** The tile size, which a list has usually cached, shows until the full size arrives. */
function ProgressivePhoto({ photo }: { photo: PhotoReference }) {
  const props = { photo, contentPosition: FACE_POSITION, style: StyleSheet.absoluteFill };
  return (
    <>
      <AuthorizedImage {...props} size="tile" />
      <AuthorizedImage {...props} size="full" placeholder={null} />
    </>
  );
}

/** A swipe or a tap on either edge changes the photo; a tap in the middle opens it full screen. */
export function PhotoCarousel({ memberId, photos, onIndexChange }: PhotoCarouselProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoCount = photos.length;

  function updateIndex(offsetX: number) {
    const nearestIndex = Math.max(0, Math.min(photoCount - 1, Math.round(offsetX / width)));
    setIndex(nearestIndex);
    onIndexChange?.(nearestIndex);
  }

  const renderEdge = (label: string, toIndex: number) =>
    photos[toIndex] && (
      <Touchable
        label={label}
        haptic="selection"
        className="w-1/5"
        onPress={() => scrollViewRef.current?.scrollTo({ x: toIndex * width })}
      />
    );

  return (
    <View className="flex-1 bg-card">
      {photoCount === 0 && <MemberPhoto member={{ id: memberId, photo: null }} />}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => updateIndex(nativeEvent.contentOffset.x)}
      >
        {photos.map((photo, photoIndex) => (
          <View
            key={photo.id}
            aria-hidden={photoIndex !== index}
            className="h-full flex-row"
            style={{ width }}
          >
            {photoIndex <= index + 1 && <ProgressivePhoto photo={photo} />}
            {renderEdge(t('profile.photos.previous'), photoIndex - 1)}
            <Touchable
              label={t('profile.photos.open', { number: photoIndex + 1, photoCount })}
              className="flex-1"
              onPress={() => setIsViewerOpen(true)}
            />
            {renderEdge(t('profile.photos.next'), photoIndex + 1)}
          </View>
        ))}
      </ScrollView>
      <CarouselIndicator index={index} photoCount={photoCount} />
      {isViewerOpen && (
        <PhotoViewer photos={photos} initialIndex={index} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GoBackButton, HeaderRow } from '@/components/containers/Header';
import { Text } from '@/components/ui/Text';
import { useBottomGap } from '@/hooks/use-insets';

const CARD_OVERLAP = 28;
const HEADER_CLEARANCE = 90;

/** 4:5, or less on a short screen, so that the name always shows without scrolling. */
function usePhotoHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min((width * 5) / 4, height * 0.52));
}

interface ProfileLayoutProps extends PropsWithChildren {
  /** Shown in the header once the photos have scrolled away. */
  title: string;
  photos: ReactNode;
  headerAction?: ReactNode;
  footer?: ReactNode;
  /** Applies to the card below the photos. */
  cardGesture?: PanGesture;
}

/** Photos from edge to edge, with the children on a card that overlaps them. */
export function ProfileLayout({
  title,
  photos,
  headerAction,
  footer,
  cardGesture,
  children,
}: ProfileLayoutProps) {
  const { top } = useSafeAreaInsets();
  const bottomGap = useBottomGap();
  const photoHeight = usePhotoHeight();
  const isFocused = useIsFocused();
  const [isOverPhoto, setIsOverPhoto] = useState(true);

  const card = (
    <View
      collapsable={false}
      className="grow gap-4 rounded-t-sheet bg-background px-5 pb-4 pt-4"
      style={{ marginTop: -CARD_OVERLAP }}
    >
      {children}
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <View
        pointerEvents="box-none"
        className={`absolute inset-x-0 z-10 ${isOverPhoto ? 'bg-transparent' : 'bg-background'}`}
        style={{ paddingTop: top }}
      >
        <HeaderRow>
          <GoBackButton />
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {isOverPhoto ? '' : title}
          </Text>
          {headerAction}
        </HeaderRow>
      </View>
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsOverPhoto(nativeEvent.contentOffset.y < photoHeight - top - HEADER_CLEARANCE)
        }
        contentContainerClassName="grow"
      >
        <View style={{ height: photoHeight }}>{photos}</View>
        {cardGesture ? (
          <GestureDetector gesture={cardGesture} touchAction="pan-y">
            {card}
          </GestureDetector>
        ) : (
          card
        )}
      </ScrollView>
      <View
        className="flex-row items-center gap-2.5 px-4 pt-2"
        style={{ paddingBottom: bottomGap }}
      >
        {footer}
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { BlurTargetView, BlurView } from 'expo-blur';
import Crown from 'lucide-react-native/icons/crown';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PhotoPlaceholder } from '@/components/member/PhotoPlaceholder';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { floatingShadow } from '@/constants/palette';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useUnlockViewers } from '@/hooks/use-viewers';
import { limits } from '@/services/generated/constants';

const COLUMN_COUNT = 3;
const MAX_TILE_COUNT = 9;
const TILE_GAP = 6;
const SIDE_PADDING = 16;

/** A generic silhouette: the server sends nothing about a locked viewer. */
function BlurredTile({ seed, width, height }: { seed: number; width: number; height: number }) {
  const blurTarget = useRef<View>(null);
  return (
    <View
      testID="blurred-viewer"
      className="overflow-hidden rounded-tile"
      style={{ width, height }}
    >
      <BlurTargetView ref={blurTarget} style={StyleSheet.absoluteFill}>
        <PhotoPlaceholder seed={seed} />
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={24}
        tint="dark"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** How much of the first row shows above the offer. */
function getUncoveredFraction(rowCount: number, isCompact: boolean): number {
  // A single row must still read as faces; on a small phone the offer must clear the tab bar.
  if (rowCount === 1) return 0.85;
  return isCompact ? 0.1 : 0.45;
}

/** The blurred rest of the list, under the offer to open it. */
export function LockedViewers({ lockedCount }: { lockedCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unlockList, isPending } = useUnlockViewers();
  const isCompact = useIsCompact();

  const rowWidth = useWindowDimensions().width - 2 * SIDE_PADDING;
  const width = Math.floor((rowWidth + TILE_GAP) / COLUMN_COUNT - TILE_GAP);
  const height = (width * 5) / 4;
  const tileCount = Math.min(lockedCount, MAX_TILE_COUNT);
  const rowCount = Math.ceil(tileCount / COLUMN_COUNT);
  const offerTop = height * getUncoveredFraction(rowCount, isCompact);

  return (
    <View style={{ minHeight: rowCount * (height + TILE_GAP), paddingTop: offerTop }}>
      <View
        aria-hidden
        className="absolute inset-x-0 top-0 flex-row flex-wrap justify-center"
        style={{ gap: TILE_GAP }}
      >
        {Array.from({ length: tileCount }, (_, index) => (
          <BlurredTile key={index} seed={index} width={width} height={height} />
        ))}
      </View>
      <View
        className="mx-4 gap-2 rounded-card bg-overlay px-4 pb-1 pt-4"
        style={{ boxShadow: floatingShadow }}
      >
        <Text role="heading" variant="heading" className="text-center">
          {t('viewers.locked.title', { count: lockedCount })}
        </Text>
        <Button
          icon={LockOpen}
          label={t('viewers.locked.unlock', { cost: limits.viewerUnlockCost })}
          isLoading={isPending}
          onPress={unlockList}
          className="px-3"
        />
        <Text variant="small" className="text-center text-muted-foreground">
          {t('viewers.locked.duration', { hours: limits.viewerUnlockHours })}
        </Text>
        <Button
          variant="premium"
          size="small"
          icon={Crown}
          label={t('viewers.locked.premium')}
          onPress={() => navigation.navigate('Premium')}
          className="-mt-2 min-h-11 px-0"
        />
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { HeaderRow } from '@/components/containers/Header';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Wordmark } from '@/components/ui/Wordmark';
import { useSearchCriteria } from '@/hooks/use-discover';
import { useMe } from '@/hooks/use-me';
import { useAppDispatch } from '@/hooks/use-store';
import { modeSelected, type DiscoverMode } from '@/store/discover.slice';
import { listActiveFilters } from '@/utils/filters';
import { HEADER_HEIGHT } from './grid-layout';

interface DiscoverHeaderProps {
  mode: DiscoverMode;
  isCollapsed: SharedValue<boolean>;
  onOpenFilters(): void;
}

export function DiscoverHeader({ mode, isCollapsed, onOpenFilters }: DiscoverHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isPremium } = useMe();
  const [criteria] = useSearchCriteria(mode);
  const filterCount = listActiveFilters(t, criteria).filter(
    ({ isAdvanced }) => isPremium || !isAdvanced,
  ).length;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isCollapsed.get() ? -HEADER_HEIGHT : 0, { duration: 220 }) },
    ],
  }));

  return (
    <Animated.View
      style={[{ position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2 }, slideStyle]}
    >
      <View className="bg-background" style={{ height: HEADER_HEIGHT }}>
        <HeaderRow>
          <Wordmark />
          <View className="flex-1 flex-row justify-end gap-2">
            <IconButton
              icon={Zap}
              label={t('discover.promote')}
              onPress={() => navigation.navigate('Promote')}
            />
            <IconButton
              icon={Star}
              label={t('discover.favorites')}
              onPress={() => navigation.navigate('Favorites')}
            />
            <IconButton
              icon={SlidersHorizontal}
              label={t('discover.filters.title')}
              badgeCount={filterCount}
              onPress={onOpenFilters}
            />
          </View>
        </HeaderRow>
        <SegmentedControl
          className="mx-4 mt-0.5"
          value={mode}
          onChange={(newMode) => dispatch(modeSelected(newMode))}
          segments={[
            { value: 'nearby', label: t('discover.modes.nearby'), icon: MapPin },
            { value: 'explore', label: t('discover.modes.explore'), icon: Globe },
          ]}
        />
      </View>
    </Animated.View>
  );
}

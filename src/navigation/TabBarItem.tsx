import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export const TAB_SLIDE = { duration: 260 };

export type TabName = 'Discover' | 'Feed' | 'Viewers' | 'Chats' | 'Me';

interface TabBarItemProps {
  name: TabName;
  icon: LucideIcon;
  isActive: boolean;
  width: number;
  badgeCount: number;
  onPress(): void;
}

export function TabBarItem({ name, icon, isActive, width, badgeCount, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, TAB_SLIDE) }));
  return (
    <Animated.View style={widthStyle}>
      <Touchable
        role="tab"
        aria-selected={isActive}
        label={badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label}
        haptic="selection"
        onPress={onPress}
        className="flex-1 flex-row items-center justify-center gap-1.5"
      >
        {/* A row, because a column would limit the badge to the icon's width. */}
        <View className="flex-row">
          <Icon
            icon={icon}
            size={21}
            color={isActive ? 'primary-foreground' : 'muted-foreground'}
          />
          {!isActive && <CountBadge count={badgeCount} className="absolute -top-2.5 left-3" />}
        </View>
        {isActive && (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            className="shrink font-semibold text-primary-foreground"
          >
            {label}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

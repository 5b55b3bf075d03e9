import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Eye from 'lucide-react-native/icons/eye';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import UserRound from 'lucide-react-native/icons/user-round';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { floatingShadow } from '@/constants/palette';
import { TAB_BAR_HEIGHT, useBottomGap } from '@/hooks/use-insets';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useNewViewerCount } from '@/hooks/use-new-viewer-count';
import { useUnreadCount } from '@/hooks/use-unread-count';
import { TAB_SLIDE, TabBarItem, type TabName } from './TabBarItem';

const PADDING = 7;
const MIN_TAB_WIDTH = 44;
const MAX_ACTIVE_WIDTH = 120;

const icons = {
  Discover: LayoutGrid,
  Feed: Newspaper,
  Viewers: Eye,
  Chats: MessageCircle,
  Me: UserRound,
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { width } = useWindowDimensions();
  const bottom = useBottomGap();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Viewers: useNewViewerCount(),
    Chats: useUnreadCount(),
  };

  const sideMargin = useIsCompact() ? 10 : 20;
  const innerWidth = width - 2 * (sideMargin + PADDING);
  const inactiveCount = state.routes.length - 1;
  const activeWidth = Math.min(MAX_ACTIVE_WIDTH, innerWidth - inactiveCount * MIN_TAB_WIDTH);
  const inactiveWidth = (innerWidth - activeWidth) / inactiveCount;
  const pillOffset = state.index * inactiveWidth;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(pillOffset, TAB_SLIDE) }],
  }));

  return (
    <View
      role="tablist"
      className="absolute flex-row rounded-full bg-overlay"
      style={{
        left: sideMargin,
        right: sideMargin,
        bottom,
        height: TAB_BAR_HEIGHT,
        padding: PADDING,
        boxShadow: floatingShadow,
      }}
    >
      <Animated.View
        style={[
          {
            position: 'absolute',
            top: PADDING,
            bottom: PADDING,
            left: PADDING,
            width: activeWidth,
          },
          pillStyle,
        ]}
      >
        <View className="flex-1 rounded-full bg-primary" />
      </Animated.View>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isActive = index === state.index;
        return (
          <TabBarItem
            key={route.key}
            name={name}
            icon={icons[name]}
            isActive={isActive}
            width={isActive ? activeWidth : inactiveWidth}
            badgeCount={badgeCounts[name] ?? 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isActive) navigation.navigate(route.name);
            }}
          />
        );
      })}
    </View>
  );
}

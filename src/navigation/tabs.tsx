import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { DiscoverScreen } from '@/screens/discover/DiscoverScreen';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { MeScreen } from '@/screens/profile/MeScreen';
import { ViewersScreen } from '@/screens/viewers/ViewersScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Discover: DiscoverScreen,
    Feed: FeedScreen,
    Viewers: ViewersScreen,
    Chats: ChatsScreen,
    Me: MeScreen,
  },
});

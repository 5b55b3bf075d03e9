import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useIsInSetup,
  useIsMember,
  useIsSignedIn,
  useIsSignedOut,
} from '@/hooks/use-account-stage';
import { BirthDateScreen } from '@/screens/auth/BirthDateScreen';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { EmailScreen } from '@/screens/auth/EmailScreen';
import { UnderageScreen } from '@/screens/auth/UnderageScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { ExploreCityScreen } from '@/screens/discover/ExploreCityScreen';
import { GiftShopScreen } from '@/screens/gifts/GiftShopScreen';
import { HomeCityScreen } from '@/screens/location/HomeCityScreen';
import { PrivacyScreen } from '@/screens/location/PrivacyScreen';
import { ModerationLogScreen } from '@/screens/moderation/ModerationLogScreen';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { SuspensionsScreen } from '@/screens/moderation/SuspensionsScreen';
import { InviteScreen } from '@/screens/points/InviteScreen';
import { PromoteScreen } from '@/screens/points/PromoteScreen';
import { WalletScreen } from '@/screens/points/WalletScreen';
import { PremiumScreen } from '@/screens/premium/PremiumScreen';
import { BlockedMembersScreen } from '@/screens/profile/BlockedMembersScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { FavoritesScreen } from '@/screens/profile/FavoritesScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ProfilePreviewScreen } from '@/screens/profile/ProfilePreviewScreen';
import { DeleteAccountScreen } from '@/screens/safety/DeleteAccountScreen';
import { DownloadDataScreen } from '@/screens/safety/DownloadDataScreen';
import { LegalScreen } from '@/screens/safety/LegalScreen';
import { RecentConversationsScreen } from '@/screens/safety/RecentConversationsScreen';
import { ReportScreen } from '@/screens/safety/ReportScreen';
import { SafetyScreen } from '@/screens/safety/SafetyScreen';
import { SuspendedScreen } from '@/screens/safety/SuspendedScreen';
import { AppLockScreen } from '@/screens/settings/AppLockScreen';
import { NotificationsScreen } from '@/screens/settings/NotificationsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SetupScreen } from '@/screens/setup/SetupScreen';
import { Tabs } from './tabs';

/** A screen declares its own parameters with `StaticScreenProps`; the route types follow from this. */
export const RootStack = createNativeStackNavigator({
  // From iOS 26 a swipe anywhere goes back, which would take the drags of sliders and carousels.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        Welcome: WelcomeScreen,
        Email: EmailScreen,
        Code: CodeScreen,
        BirthDate: BirthDateScreen,
        Underage: UnderageScreen,
        Suspended: SuspendedScreen,
      },
    },
    InSetup: { if: useIsInSetup, screens: { Setup: SetupScreen } },
    Member: {
      if: useIsMember,
      screens: {
        Tabs,
        ExploreCity: ExploreCityScreen,
        Privacy: PrivacyScreen,
        Profile: ProfileScreen,
        EditProfile: EditProfileScreen,
        ProfilePreview: ProfilePreviewScreen,
        Favorites: FavoritesScreen,
        BlockedMembers: BlockedMembersScreen,
        Conversation: ConversationScreen,
        Wallet: WalletScreen,
        Invite: InviteScreen,
        Promote: PromoteScreen,
        Premium: PremiumScreen,
        GiftShop: GiftShopScreen,
        Settings: SettingsScreen,
        Notifications: NotificationsScreen,
        AppLock: AppLockScreen,
        Report: ReportScreen,
        Safety: SafetyScreen,
        RecentConversations: RecentConversationsScreen,
        Moderation: ModerationScreen,
        Suspensions: SuspensionsScreen,
        ModerationLog: ModerationLogScreen,
        DownloadData: DownloadDataScreen,
      },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: { HomeCity: HomeCityScreen, DeleteAccount: DeleteAccountScreen },
    },
    Public: { screens: { Legal: LegalScreen } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to register route types
  interface RootNavigator extends RootStackType {}
}

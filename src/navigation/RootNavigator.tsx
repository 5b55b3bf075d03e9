import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { PortalHost } from '@rn-primitives/portal';
import { MemberEffects } from '@/components/session/MemberEffects';
import { ConfirmProvider } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';
import { OverlayLayers } from '@/context/overlay-layers';
import { useTheme } from '@/context/theme';
import { TOAST_PORTAL_HOST } from '@/context/toast';
import { useIsMember } from '@/hooks/use-account-stage';
import { useCrashReportingPreference } from '@/hooks/use-crash-reporting-preference';
import { useOutboxDrain } from '@/hooks/use-outbox-drain';
import { RootStack } from './root-stack';

const RootStackNavigator = RootStack.getComponent();

function Screens() {
  useOutboxDrain();
  useCrashReportingPreference();
  const isMember = useIsMember();
  return (
    <>
      <RootStackNavigator />
      {isMember && <MemberEffects />}
    </>
  );
}

export function RootNavigator() {
  const { navigationRef, i18n } = useDependencies();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => i18n.t('common.appName') }}
    >
      <OverlayLayers
        overlays={
          <>
            <PortalHost />
            <PortalHost name={TOAST_PORTAL_HOST} />
          </>
        }
      >
        <ConfirmProvider>
          <Screens />
        </ConfirmProvider>
      </OverlayLayers>
    </NavigationContainer>
  );
}

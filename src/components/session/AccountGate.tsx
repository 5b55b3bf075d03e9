import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Wordmark } from '@/components/ui/Wordmark';
import { useHasPassed } from '@/hooks/use-has-passed';
import { MeContext, useMeQuery } from '@/hooks/use-me';
import { useAppSelector } from '@/hooks/use-store';

/** Holds the screens back until the account has loaded, from the cache or the server. */
export function AccountGate({ children }: PropsWithChildren) {
  const isRestoring = useIsRestoring();
  const isSignedIn = useAppSelector((state) => state.session.isSignedIn);
  const { query, me: loadedMe } = useMeQuery();
  // Premium ends on time on an open screen and offline too.
  const hasPremiumEnded = useHasPassed(loadedMe?.premiumUntil);
  const me = useMemo(
    () => (loadedMe ? { ...loadedMe, isPremium: loadedMe.isPremium && !hasPremiumEnded } : null),
    [loadedMe, hasPremiumEnded],
  );

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  if (isRestoring) return null;
  if (isSignedIn && !me) {
    const loadingView = (
      <View className="flex-1 items-center justify-center gap-6">
        <Wordmark size="large" />
        <Spinner />
      </View>
    );
    return (
      <Screen>
        <QueryFallback query={query} skeleton={loadingView} />
      </Screen>
    );
  }
  // The key discards every screen's state when the account changes.
  return (
    <MeContext key={me?.id} value={me}>
      {children}
    </MeContext>
  );
}

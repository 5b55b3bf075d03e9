import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HeroIllustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { AppCoverContext } from '@/context/app-cover';
import { useAppLock } from '@/hooks/use-app-lock';
import { useBackButton } from '@/hooks/use-back-button';
import { useDismissKeyboard } from '@/hooks/use-dismiss-keyboard';
import { useBottomGap } from '@/hooks/use-insets';

function UnlockPrompt({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const bottomGap = useBottomGap();
  useBackButton(BackHandler.exitApp);
  useDismissKeyboard();
  return (
    <>
      <Text role="heading" variant="heading" className="absolute top-1/2 mt-24">
        {t('settings.appLock.locked')}
      </Text>
      <View className="absolute inset-x-4" style={{ bottom: bottomGap }}>
        <Button label={t('settings.appLock.unlock')} onPress={onUnlock} />
      </View>
    </>
  );
}

/** The screens stay mounted under the cover, so that unlocking returns to the same screen. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { isLocked, isCovered, unlockApp } = useAppLock();
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        <AppCoverContext value={isCovered}>{children}</AppCoverContext>
      </View>
      {isCovered && (
        <View
          testID="app-cover"
          className="absolute inset-0 items-center justify-center bg-background"
        >
          <HeroIllustration name="lock" />
          {isLocked && <UnlockPrompt onUnlock={unlockApp} />}
        </View>
      )}
    </>
  );
}

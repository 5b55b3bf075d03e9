import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { AppCoverContext } from '@/context/app-cover';
import { useAppLock } from '@/hooks/use-app-lock';
import { useBackButton } from '@/hooks/use-back-button';
import { useBottomGap } from '@/hooks/use-insets';

function UnlockPrompt({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const bottomGap = useBottomGap();
  useBackButton(BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);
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

/** The screens stay mounted under the cover, so that unlocking returns to where he was. */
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
          <View className="size-36 items-center justify-center rounded-full bg-primary-tint">
            <Illustration name="lock" size={88} />
          </View>
          {isLocked && <UnlockPrompt onUnlock={unlockApp} />}
        </View>
      )}
    </>
  );
}

import { useQuery } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RadioCard } from '@/components/ui/RadioCard';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { usePreferences } from '@/hooks/use-preferences';

const DELAY_OPTIONS_MINUTES = [0, 1, 5, 15];

export function AppLockScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { deviceAuthentication } = useDependencies();
  const { preferences, changePreferences } = usePreferences();
  // A query, so that it is read again on return from setting a passcode.
  const { data: isAvailable = true } = useQuery({
    queryKey: ['device-authentication'],
    queryFn: () => deviceAuthentication.isAvailable(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function changeAppLock(isAppLockEnabled: boolean) {
    const prompt = t('settings.appLock.confirmPrompt');
    if (!isAvailable || (await deviceAuthentication.authenticate(prompt))) {
      changePreferences({ isAppLockEnabled });
    } else {
      showToast({ message: t('settings.appLock.notConfirmed'), tone: 'error' });
    }
  }

  return (
    <Screen>
      <StackHeader title={t('settings.appLock.title')} />
      <ScrollBody>
        <Notice
          tone="primary"
          illustration="lock"
          title={t('settings.appLock.introTitle')}
          message={t('settings.appLock.introMessage')}
        />
        <Card className="py-2">
          <SwitchRow
            label={t('settings.appLock.switch')}
            description={t('settings.appLock.switchDescription')}
            value={preferences.isAppLockEnabled}
            disabled={!isAvailable && !preferences.isAppLockEnabled}
            onChange={changeAppLock}
          />
        </Card>
        {!isAvailable && (
          <Notice icon={TriangleAlert} message={t('settings.appLock.unavailable')} />
        )}
        {preferences.isAppLockEnabled && (
          <Section title={t('settings.appLock.delayTitle')}>
            <View role="radiogroup" className="gap-2">
              {DELAY_OPTIONS_MINUTES.map((minutes) => (
                <RadioCard
                  key={minutes}
                  label={t('settings.appLock.delay', { count: minutes })}
                  isSelected={minutes === preferences.appLockDelayMinutes}
                  onPress={() => changePreferences({ appLockDelayMinutes: minutes })}
                />
              ))}
            </View>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDependencies } from '@/context/dependencies';
import { usePreferences } from '@/hooks/use-preferences';

const themes = [
  { value: 'system', icon: SunMoon },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function DeviceSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isAvailable: canReportCrashes } = useDependencies().crashReporter;
  const { preferences, changePreferences } = usePreferences();
  return (
    <>
      <Section title={t('settings.theme.title')}>
        <SegmentedControl
          segments={themes.map((theme) => ({
            ...theme,
            label: t(`settings.theme.${theme.value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => changePreferences({ theme })}
        />
      </Section>
      <Section title={t('settings.sections.app')}>
        <Card className="py-2">
          <ListRow
            icon={Bell}
            label={t('settings.notifications.title')}
            onPress={() => navigate('Notifications')}
          />
          <ListRow
            icon={ScanFace}
            label={t('settings.appLock.title')}
            value={t(preferences.isAppLockEnabled ? 'settings.on' : 'settings.off')}
            onPress={() => navigate('AppLock')}
          />
        </Card>
        <Card className="py-2">
          <SwitchRow
            label={t('settings.crashReports.switch')}
            description={t(
              `settings.crashReports.${canReportCrashes ? 'description' : 'unavailable'}`,
            )}
            value={canReportCrashes && preferences.isCrashReportingEnabled}
            disabled={!canReportCrashes}
            onChange={(isCrashReportingEnabled) => changePreferences({ isCrashReportingEnabled })}
          />
        </Card>
      </Section>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PrivacySettings } from '@/services/generated/api';

type Visibility = Pick<PrivacySettings, 'showInExplore' | 'showInViewers'>;

interface VisibilitySwitchesProps {
  values: Visibility;
  isLocationOff: boolean;
  onChange(changes: Partial<Visibility>): void;
}

export function VisibilitySwitches({ values, isLocationOff, onChange }: VisibilitySwitchesProps) {
  const { t } = useTranslation();
  return (
    <>
      <SwitchRow
        label={t('location.privacy.showInExplore')}
        description={isLocationOff ? t('location.privacy.needsLocation') : undefined}
        value={values.showInExplore && !isLocationOff}
        disabled={isLocationOff}
        onChange={(showInExplore) => onChange({ showInExplore })}
      />
      <SwitchRow
        label={t('location.privacy.showInViewers')}
        description={values.showInViewers ? undefined : t('location.privacy.hiddenFromViewers')}
        value={values.showInViewers}
        onChange={(showInViewers) => onChange({ showInViewers })}
      />
    </>
  );
}

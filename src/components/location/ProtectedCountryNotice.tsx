import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/use-me';

/** Says why the location is off while the member is in a criminalizing country. */
export function ProtectedCountryNotice({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { location } = useMe();
  if (location?.mode !== 'off' || !location.protectedCountryName) return null;
  return (
    <Notice
      illustration="shield"
      title={t('location.protected.title', { country: location.protectedCountryName })}
      message={t('location.protected.message')}
    >
      {children}
    </Notice>
  );
}

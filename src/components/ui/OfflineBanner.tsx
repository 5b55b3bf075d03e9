import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/use-is-online';
import { Banner } from './Banner';

/** Renders nothing while online. */
export function OfflineBanner({ message, className }: { message?: string; className?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner icon={WifiOff} message={message ?? t('common.offline.banner')} className={className} />
  );
}

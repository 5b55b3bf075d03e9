import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useHasPassed } from '@/hooks/use-has-passed';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOutboxEntries } from '@/hooks/use-outbox';

/** An ordinary save finishes sooner, so the banner does not flash at every change. */
const SLOW_SAVE_MS = 2000;

/** Shown while others still see the member's earlier settings, offline or when the server is down. */
export function UnsavedPrivacyBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [oldestEntry] = useOutboxEntries('location', 'privacy');
  const isSlow = useHasPassed(
    oldestEntry && new Date(Date.parse(oldestEntry.createdAt) + SLOW_SAVE_MS).toISOString(),
  );
  if (!oldestEntry || (isOnline && !isSlow)) return null;
  return <Banner icon={CloudOff} message={t('location.privacy.unsaved')} className={className} />;
}

import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useOutboxEntries } from '@/hooks/use-outbox';
import type { OutboxKind } from '@/store/outbox/handlers';

/** The offline banner, which says so when a change of this kind is waiting to be sent. */
export function UnsentChangesBanner({ kind, className }: { kind: OutboxKind; className?: string }) {
  const { t } = useTranslation();
  const hasUnsentChange = useOutboxEntries(kind).some(({ refusal }) => !refusal);
  return (
    <OfflineBanner
      message={hasUnsentChange ? t('common.notSavedYet') : undefined}
      className={className}
    />
  );
}

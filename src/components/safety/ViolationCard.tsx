import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { ReportReason } from '@/services/generated/api';

/** Tells a member which rule a moderator's decision rests on. */
export function ViolationCard({ reason }: { reason: ReportReason }) {
  const { t } = useTranslation();
  return (
    <Notice
      title={t('safety.reasonTitle')}
      message={t(`safety.violations.${reason}`)}
      className="mb-3 w-full"
    />
  );
}

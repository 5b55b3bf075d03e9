import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconRow } from '@/components/ui/IconRow';
import type { LoggedAction } from '@/services/generated/api';
import { formatStoredName } from '@/utils/format-moderation';
import { formatTimeAgo } from '@/utils/format-time';
import { joinDetails } from '@/utils/text';

const icons = {
  approvePhoto: Check,
  hidePhoto: EyeOff,
  warn: TriangleAlert,
  suspend: Ban,
  liftSuspension: Undo2,
  dismiss: X,
};

export function LoggedActionRow({ action, now }: { action: LoggedAction; now: number }) {
  const { t } = useTranslation();
  const { kind, reason, memberName, moderatorName, createdAt } = action;
  return (
    <IconRow
      icon={icons[kind]}
      title={joinDetails(t(`moderation.outcomes.${kind}`), formatStoredName(t, memberName))}
      subtitle={joinDetails(
        t('moderation.log.by', { name: formatStoredName(t, moderatorName) }),
        reason && t(`moderation.reasons.${reason}`),
        formatTimeAgo(t, createdAt, now),
      )}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { limits } from '@/services/generated/constants';

export function ProfileBonusNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      illustration="coin"
      title={t('setup.bonus.title', { points: limits.profileBonusPoints })}
      message={t('setup.bonus.message', { tagCount: limits.profileBonusTagCount })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClaimBonuses } from '@/hooks/use-bonus-claims';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useInviteStatus } from '@/hooks/use-wallet';
import type { Wallet } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { formatDelta, formatProfileProgress } from '@/utils/format-points';

interface EarningRowProps {
  icon: LucideIcon;
  title: string;
  progress: string;
  points: number;
  isClaimed?: boolean;
  onPress(): void;
}

function EarningRow({ icon, title, progress, points, isClaimed, onPress }: EarningRowProps) {
  const { t } = useTranslation();
  const reward = formatDelta(t, points);
  return (
    <Touchable
      label={`${title}, ${reward}, ${progress}`}
      disabled={isClaimed}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-1.5"
    >
      <Icon icon={isClaimed ? CircleCheck : icon} size={22} color="primary" />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {progress}
        </Text>
      </View>
      <Text variant="label" className={isClaimed ? 'text-muted-foreground' : 'text-primary'}>
        {reward}
      </Text>
    </Touchable>
  );
}

export function EarningOptions({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { mutate: claimDueBonuses } = useClaimBonuses();
  const acceptedCount = useInviteStatus().data?.acceptedCount ?? 0;

  return (
    <Card className="py-2">
      <EarningRow
        icon={CalendarDays}
        title={t('wallet.earn.daily.title')}
        progress={t(`wallet.earn.daily.${wallet.isDailyBonusClaimed ? 'claimed' : 'due'}`)}
        points={limits.dailyBonusPoints}
        isClaimed={wallet.isDailyBonusClaimed}
        onPress={() => claimDueBonuses(undefined, { onError: showError })}
      />
      <EarningRow
        icon={UserRoundPen}
        title={t('wallet.earn.profile.title')}
        progress={formatProfileProgress(t, wallet)}
        points={limits.profileBonusPoints}
        isClaimed={wallet.isProfileBonusClaimed}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <EarningRow
        icon={UserRoundPlus}
        title={t('wallet.earn.invite.title')}
        progress={t('wallet.earn.invite.accepted', { count: acceptedCount })}
        points={limits.inviteBonusPoints}
        onPress={() => navigation.navigate('Invite')}
      />
    </Card>
  );
}

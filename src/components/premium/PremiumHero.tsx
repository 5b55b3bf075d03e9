import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/use-me';
import { formatFullDate } from '@/utils/format-time';

const benefits = [
  { name: 'viewers', icon: Eye },
  { name: 'filters', icon: SlidersHorizontal },
  { name: 'chats', icon: MessageCircle },
  { name: 'ads', icon: Ban },
] as const;

/** The title, the member's status and what Premium includes. */
export function PremiumHero() {
  const { t } = useTranslation();
  const { isPremium, premiumUntil } = useMe();
  const freeStatus = premiumUntil
    ? t('premium.status.expired', { date: formatFullDate(premiumUntil) })
    : t('premium.status.free');

  return (
    <>
      <View className="items-center">
        <Illustration name="crown" size={76} />
        <Text role="heading" variant="title" className="text-center">
          {t('premium.title')}
        </Text>
        <Text className="text-center text-muted-foreground">
          {isPremium ? t('premium.status.member') : freeStatus}
        </Text>
      </View>
      <View role="list" className="gap-2.5 px-3">
        {benefits.map(({ name, icon }) => (
          <View key={name} role="listitem" className="flex-row items-center gap-3.5">
            <View className="size-[34px] items-center justify-center rounded-full bg-premium-tint">
              <Icon icon={icon} size={17} color="premium" />
            </View>
            <Text className="flex-1 font-medium">{t(`premium.benefits.${name}`)}</Text>
            {isPremium && <Icon icon={Check} size={18} color="primary" />}
          </View>
        ))}
      </View>
    </>
  );
}

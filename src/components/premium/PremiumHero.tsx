import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/use-me';
import { mergeClasses } from '@/utils/class-names';
import { formatFullDate } from '@/utils/format-time';

const benefits = [
  { name: 'viewers', icon: Eye },
  { name: 'filters', icon: SlidersHorizontal },
  { name: 'chats', icon: MessageCircle },
  { name: 'ads', icon: Ban },
] as const;

const SHORT_WINDOW_HEIGHT = 720;

/** On a short phone the title moves into the header, which keeps the prices in view. */
export function useIsTitleInHeader(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

/** The title, the member's status and what Premium includes. */
export function PremiumHero() {
  const { t } = useTranslation();
  const { isPremium, premiumUntil } = useMe();
  const isDense = useIsTitleInHeader();
  const freeStatus = premiumUntil
    ? t('premium.status.expired', { date: formatFullDate(premiumUntil) })
    : t('premium.status.free');
  const status = isPremium ? t('premium.status.member') : freeStatus;

  return (
    <View className={isDense ? 'gap-2' : 'gap-5 pb-1'}>
      {isDense ? (
        <Text variant="caption" className="text-muted-foreground">
          {status}
        </Text>
      ) : (
        <View className="items-center gap-0.5">
          <Illustration name="crown" size={88} />
          <Text role="heading" variant="title" className="text-center">
            {t('premium.title')}
          </Text>
          <Text className="text-center text-muted-foreground">{status}</Text>
        </View>
      )}
      <View role="list" className={isDense ? 'gap-1' : 'gap-3 px-3'}>
        {benefits.map(({ name, icon }) => (
          <View key={name} role="listitem" className="flex-row items-center gap-3">
            <View
              className={mergeClasses(
                'items-center justify-center rounded-full bg-premium-tint',
                isDense ? 'size-6' : 'size-[34px]',
              )}
            >
              <Icon icon={icon} size={isDense ? 14 : 17} color="premium" />
            </View>
            <Text variant={isDense ? 'caption' : 'body'} className="flex-1 font-medium">
              {t(`premium.benefits.${name}`)}
            </Text>
            {isPremium && <Icon icon={Check} size={18} color="primary" />}
          </View>
        ))}
      </View>
    </View>
  );
}

import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/use-me';
import { useAppSelector } from '@/hooks/use-store';
import { createOwnSummary } from '@/utils/own-profile';

/** The button that opens the composer, and the offline and location banners. */
export function FeedHeader({ onCompose }: { onCompose(): void }) {
  const { t } = useTranslation();
  const me = useMe();
  const draft = useAppSelector((state) => state.feed.draft.trim());
  return (
    <View className="gap-3 pb-3 pt-0.5">
      <Touchable
        label={t('feed.composer.placeholder')}
        onPress={onCompose}
        className="flex-row items-center gap-2.5"
      >
        <Avatar member={createOwnSummary(me)} size={44} />
        <View className="min-h-11 flex-1 justify-center rounded-full bg-card px-[18px]">
          <Text numberOfLines={1} className={draft ? 'text-foreground' : 'text-muted-foreground'}>
            {draft || t('feed.composer.placeholder')}
          </Text>
        </View>
      </Touchable>
      <OfflineBanner message={t('feed.offlineBanner')} />
      {me.location?.mode === 'off' && <Banner icon={EyeOff} message={t('feed.locationOff')} />}
    </View>
  );
}

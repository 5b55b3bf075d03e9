import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { promotionIcons } from '@/components/member/MemberTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SECOND_MS } from '@/constants/durations';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import type { ActivePromotion } from '@/services/generated/api';
import { formatDuration } from '@/utils/format-time';
import { createOwnSummary } from '@/utils/own-profile';
import { findHidingSetting, formatCountdown } from '@/utils/promotions';
import { CountdownRing, RING_SIZE } from './CountdownRing';
import { HidingSettingNotice } from './HidingSettingNotice';

const AVATAR_SIZE = RING_SIZE - 32;

export function ActivePromotionCard({ promotion }: { promotion: ActivePromotion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow(SECOND_MS);
  const { kind, startsAt, endsAt, viewerCount } = promotion;
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  const remainingMs = Math.min(Math.max(Date.parse(endsAt) - now, 0), durationMs);
  const hidingSetting = findHidingSetting(me, kind);

  return (
    <Card className="items-center pb-5 pt-6">
      <CountdownRing fraction={remainingMs / durationMs}>
        <Avatar member={createOwnSummary(me)} size={AVATAR_SIZE} />
      </CountdownRing>
      <Text
        role="timer"
        aria-label={t('promote.timeLeft', { duration: formatDuration(t, remainingMs / SECOND_MS) })}
        variant="hero"
        maxFontSizeMultiplier={1.3}
        className="mt-3"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatCountdown(remainingMs)}
      </Text>
      <View className="mb-3 flex-row items-center gap-1.5">
        <Icon icon={promotionIcons[kind]} size={16} color="accent" />
        <Text role="heading" variant="label" className="text-accent">
          {t(`promote.${kind}.active`)}
        </Text>
      </View>
      {hidingSetting ? (
        <HidingSettingNotice message={t(`promote.hiddenWhileActive.${hidingSetting}`)} />
      ) : (
        <Text className="text-center text-[14px] text-muted-foreground">
          {t(`promote.${kind}.effect`)}
          {'\n'}
          {t('promote.viewers', { count: viewerCount })}
        </Text>
      )}
      {viewerCount > 0 && (
        <Button
          variant="tinted"
          size="small"
          label={t('promote.seeViewers')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Viewers' }, { pop: true })}
          className="mt-3"
        />
      )}
    </Card>
  );
}

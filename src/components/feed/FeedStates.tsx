import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListEndNote } from '@/components/ui/ListEndNote';
import { limits } from '@/services/generated/constants';

interface RadiusProps {
  radiusKm: number;
  onChangeRadius(radiusKm: number): void;
}

function getNextRadiusKm(radiusKm: number): number | undefined {
  return limits.radiusStepsKm.find((stepKm) => stepKm > radiusKm);
}

function WidenRadiusButton({ radiusKm, onChangeRadius }: RadiusProps) {
  const { t } = useTranslation();
  const nextRadiusKm = getNextRadiusKm(radiusKm);
  if (!nextRadiusKm) return null;
  return (
    <Button
      variant="ghost"
      label={t('feed.radius.widen', { radiusKm: nextRadiusKm })}
      onPress={() => onChangeRadius(nextRadiusKm)}
    />
  );
}

export function EmptyFeed({ onCompose, ...props }: RadiusProps & { onCompose(): void }) {
  const { t } = useTranslation();
  const { radiusKm } = props;
  return (
    <EmptyState
      illustration="megaphone"
      title={t('feed.empty.title', { radiusKm })}
      message={t(getNextRadiusKm(radiusKm) ? 'feed.empty.message' : 'feed.empty.widestMessage')}
    >
      <Button label={t('feed.empty.compose')} onPress={onCompose} />
      <WidenRadiusButton {...props} />
    </EmptyState>
  );
}

export function FeedEnd(props: RadiusProps) {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <ListEndNote>{t('feed.end', { days: limits.postRetentionDays })}</ListEndNote>
      <WidenRadiusButton {...props} />
    </View>
  );
}

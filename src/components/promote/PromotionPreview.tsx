import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberTile } from '@/components/member/MemberTile';
import { PhotoPlaceholder } from '@/components/member/PhotoPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/use-me';
import { createOwnSummary } from '@/utils/own-profile';

const NEIGHBOR_SEEDS = [2, 3];

/** The first row of a grid as other members would see it, with the member's tile first. */
export function PromotionPreview() {
  const { t } = useTranslation();
  const member = createOwnSummary(useMe());

  return (
    <View className="gap-3">
      <View aria-hidden className="flex-row gap-1.5">
        <View className="flex-1">
          <MemberTile member={member} promotion="boost" />
        </View>
        {NEIGHBOR_SEEDS.map((seed) => (
          <View key={seed} className="flex-1 overflow-hidden rounded-tile opacity-50">
            <PhotoPlaceholder seed={seed} />
          </View>
        ))}
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('promote.heading')}
        </Text>
        <Text className="text-muted-foreground">{t('promote.explanation')}</Text>
      </View>
      {!member.photo && <Notice illustration="camera" message={t('promote.photoPending')} />}
    </View>
  );
}

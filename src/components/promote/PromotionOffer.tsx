import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/use-me';
import { useStartPromotion } from '@/hooks/use-promotions';
import type { PromotionKind } from '@/services/promotions.service';
import { findHidingSetting, promotionTerms } from '@/utils/promotions';
import { HidingSettingNotice } from './HidingSettingNotice';

export function PromotionOffer({ kind }: { kind: PromotionKind }) {
  const { t } = useTranslation();
  const hidingSetting = findHidingSetting(useMe(), kind);
  const { buyPromotion, isPending } = useStartPromotion(kind);
  const { cost, illustration } = promotionTerms[kind];

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Illustration name={illustration} size={52} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {t(`promote.${kind}.name`)}
          </Text>
          <Text className="text-[14px] leading-5 text-muted-foreground">
            {t(`promote.${kind}.description`)}
          </Text>
        </View>
      </View>
      {hidingSetting ? (
        <HidingSettingNotice message={t(`promote.hidingSettings.${hidingSetting}`)} />
      ) : (
        <Button
          variant={kind === 'boost' ? 'primary' : 'outline'}
          label={t('promote.start', { cost })}
          accessibilityHint={t(`promote.${kind}.name`)}
          isLoading={isPending}
          onPress={buyPromotion}
        />
      )}
    </Card>
  );
}

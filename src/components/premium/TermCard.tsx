import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Text } from '@/components/ui/Text';
import type { TermOffer } from '@/utils/term-offers';
import { joinDetails } from '@/utils/text';

interface TermCardProps {
  offer: TermOffer;
  isSelected: boolean;
  isBestValue: boolean;
  disabled: boolean;
  onPress(): void;
}

/** The billed amount is the most prominent price, as the stores require. */
export function TermCard({ offer, isBestValue, ...props }: TermCardProps) {
  const { t } = useTranslation();
  const { term, formattedPrice, formattedMonthlyPrice, savingPercent } = offer;
  const name = t(`premium.terms.${term}.name`);
  const details = joinDetails(
    t(`premium.terms.${term}.billing`),
    formattedMonthlyPrice && t('premium.terms.monthlyPrice', { price: formattedMonthlyPrice }),
  );
  return (
    <SelectableCard
      label={joinDetails(name, formattedPrice, details)}
      className="flex-row items-center gap-3 py-2.5"
      {...props}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label">{name}</Text>
          {isBestValue && savingPercent > 0 && (
            <Badge label={t('premium.terms.saving', { percent: savingPercent })} />
          )}
        </View>
        <Text
          variant="small"
          className={props.isSelected ? 'text-foreground/80' : 'text-muted-foreground'}
        >
          {details}
        </Text>
      </View>
      <Text variant="heading">{formattedPrice}</Text>
    </SelectableCard>
  );
}

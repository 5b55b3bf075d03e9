import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { DiscoverFilters } from '@/services/generated/api';
import { advancedFilterNames, formatAdvancedFilters } from '@/utils/filters';
import { joinDetails } from '@/utils/text';
import { AdvancedFiltersTitle } from './AdvancedFiltersTitle';

/** The advanced filters as a free member sees them, with any values kept from Premium. */
export function LockedFilters({ filters }: { filters: DiscoverFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keptValues = formatAdvancedFilters(t, filters);
  const openPremium = () => navigation.navigate('Premium');

  return (
    <Card className="gap-2 bg-premium-tint pt-2">
      <AdvancedFiltersTitle>
        <Button
          variant="premium"
          size="small"
          className="-mr-2 px-2"
          label={t('discover.filters.getPremium')}
          onPress={openPremium}
        />
      </AdvancedFiltersTitle>
      {Object.values(keptValues).some(Boolean) && (
        <Text variant="caption" className="text-premium">
          {t('discover.filters.pausedExplanation')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {advancedFilterNames.map((name) => (
          <Chip
            key={name}
            variant="premium"
            className="bg-overlay"
            icon={Lock}
            label={joinDetails(t(`discover.filters.${name}`), name !== 'isNew' && keptValues[name])}
            onPress={openPremium}
          />
        ))}
      </View>
    </Card>
  );
}

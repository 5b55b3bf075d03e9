import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useSearchCriteria } from '@/hooks/use-discover';
import type { DiscoverPage, DiscoverRequest } from '@/services/generated/api';
import { formatMatchCount, listActiveFilters } from '@/utils/filters';

interface SearchEndProps {
  request: DiscoverRequest;
  widerSearch: DiscoverPage['widerSearch'] | undefined;
  isEmpty: boolean;
}

/** The next steps after an empty or finished list. The radius widens only on request. */
export function SearchEnd({ request, widerSearch, isEmpty }: SearchEndProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [criteria, setCriteria] = useSearchCriteria(request.mode);
  const { radiusKm } = request;
  const isFiltered = listActiveFilters(t, request).some(({ name }) => name !== 'distance');

  const nextSteps = (
    <>
      {widerSearch && (
        <Button
          label={t('discover.widen', {
            men: formatMatchCount(t, widerSearch),
            radiusKm: widerSearch.radiusKm,
          })}
          onPress={() => setCriteria({ ...criteria, radiusKm: widerSearch.radiusKm })}
        />
      )}
      {!widerSearch && isFiltered && (
        <Button
          label={t('discover.clearFilters')}
          onPress={() => setCriteria({ radiusKm, filters: {} })}
        />
      )}
      <Button
        variant={widerSearch || isFiltered ? 'ghost' : 'primary'}
        label={t('discover.exploreAnotherCity')}
        onPress={() => navigation.navigate('ExploreCity')}
      />
    </>
  );

  if (isEmpty) {
    const texts = isFiltered ? 'filtered' : 'unfiltered';
    return (
      <EmptyState
        illustration="telescope"

        title={t(`discover.empty.${texts}.title`, { radiusKm })}
        message={t(`discover.empty.${texts}.${widerSearch ? 'widerMessage' : 'message'}`)}
      >
        {nextSteps}
      </EmptyState>
    );
  }
  return (
    <View className="items-center gap-1 px-4 pt-8">
      <Text variant="label" className="mb-3 text-center">
        {t('discover.end', { radiusKm })}
      </Text>
      {nextSteps}
    </View>
  );
}

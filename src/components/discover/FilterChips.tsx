import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { useSearchCriteria } from '@/hooks/use-discover';
import { useMe } from '@/hooks/use-me';
import { catalog } from '@/services/generated/constants';
import type { DiscoverMode } from '@/store/discover.slice';
import { changeFilters, listActiveFilters } from '@/utils/filters';

const SHORTCUT_RADIUS_KM = 5;

/** The active filters, each removable, followed by one-tap shortcuts for the common ones. */
export function FilterChips({ mode }: { mode: DiscoverMode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium } = useMe();
  const [criteria, setCriteria] = useSearchCriteria(mode);
  const activeFilters = listActiveFilters(t, criteria);
  const appliedFilters = activeFilters.filter(({ isAdvanced }) => isPremium || !isAdvanced);

  const shortcuts = [
    {
      name: 'isOnline',
      label: t('discover.filters.isOnline'),
      result: changeFilters(criteria, { isOnline: true }),
    },
    {
      name: 'distance',
      label: t('discover.filters.within', { radiusKm: SHORTCUT_RADIUS_KM }),
      result: { ...criteria, radiusKm: SHORTCUT_RADIUS_KM },
    },
    {
      name: 'hasPhoto',
      label: t('discover.filters.hasPhoto'),
      result: changeFilters(criteria, { hasPhoto: true }),
    },
    ...catalog.lookingFor.map((value) => ({
      name: value,
      label: t(`catalog.lookingFor.${value}`),
      result: changeFilters(criteria, {
        lookingFor: [...(criteria.filters.lookingFor ?? []), value],
      }),
    })),
  ].filter(({ name }) => !activeFilters.some((filter) => filter.name === name));

  return (
    <ChipScroller>
      {appliedFilters.map(({ name, label, remainder }) => (
        <Chip
          key={name}
          variant="tinted"
          label={label}
          aria-label={t('common.remove', { name: label })}
          trailingIcon={X}
          onPress={() => setCriteria(remainder)}
        />
      ))}
      {appliedFilters.length < activeFilters.length && (
        <Chip
          variant="premium"
          icon={Lock}
          label={t('discover.filters.paused')}
          onPress={() => navigation.navigate('Premium')}
        />
      )}
      {shortcuts.map(({ name, label, result }) => (
        <Chip key={name} label={label} onPress={() => setCriteria(result)} />
      ))}
    </ChipScroller>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useMatchCount, useSearchCriteria } from '@/hooks/use-discover';
import { useMe } from '@/hooks/use-me';
import type { DiscoverMode } from '@/store/discover.slice';
import { changeFilters, defaultCriteria, formatMatchCount } from '@/utils/filters';
import { AdvancedFilters } from './AdvancedFilters';
import { FreeFilters } from './FreeFilters';
import { LockedFilters } from './LockedFilters';

export function FilterSheet({ mode, onClose }: { mode: DiscoverMode; onClose(): void }) {
  const { t } = useTranslation();
  const { isPremium } = useMe();
  const [criteria, setCriteria] = useSearchCriteria(mode);
  const [draft, setDraft] = useState(criteria);
  const { data: matchCount, isPaused } = useMatchCount(mode, draft);

  function getApplyLabel() {
    if (!matchCount || isPaused) return t('discover.filters.apply');
    if (matchCount.count === 0) return t('discover.filters.showNone');
    return t('discover.filters.show', { men: formatMatchCount(t, matchCount) });
  }

  function applyDraft() {
    setCriteria(draft);
    onClose();
  }

  return (
    <Sheet
      title={t('discover.filters.title')}
      onClose={onClose}
      headerAction={
        <Button
          variant="ghost"
          size="medium"
          className="-mr-4"
          label={t('discover.filters.reset')}
          onPress={() => setDraft(defaultCriteria)}
        />
      }
      footer={<Button label={getApplyLabel()} onPress={applyDraft} />}
    >
      <FreeFilters mode={mode} criteria={draft} onChange={setDraft} />
      {isPremium ? (
        <AdvancedFilters
          filters={draft.filters}
          onChange={(changes) => setDraft(changeFilters(draft, changes))}
        />
      ) : (
        <LockedFilters filters={draft.filters} />
      )}
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatError } from '@/utils/format-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Shows the offline state in place of the error while there is no network. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        illustration="satellite"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  return (
    <EmptyState illustration="cloud" title={t('common.loadFailed')} message={formatError(t, error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

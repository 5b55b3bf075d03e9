import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/context/toast';
import { formatError } from '@/utils/format-error';

/** An `onError` callback that shows the failure in a member's words. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (error) => showToast({ message: formatError(t, error), tone: 'error' }),
    [showToast, t],
  );
}

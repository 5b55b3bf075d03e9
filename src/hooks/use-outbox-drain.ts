import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { formatRefusal } from '@/utils/format-error';
import { useOnForeground } from './use-on-foreground';

/** Sends queued writes whenever the app can reach the server again, and reports refused ones. */
export function useOutboxDrain(): void {
  const { t } = useTranslation();
  const { outbox, sessionRevoker } = useDependencies();
  const showToast = useToast();
  useOnForeground(outbox.drain);
  useOnForeground(sessionRevoker.revokeAll);
  useEffect(
    () =>
      outbox.subscribeToRefusals((refusal) =>
        showToast({ message: formatRefusal(t, refusal), tone: 'error' }),
      ),
    [outbox, showToast, t],
  );
}

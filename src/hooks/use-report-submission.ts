import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import type { OutboxPayload } from '@/store/outbox/handlers';
import { formatRefusal } from '@/utils/format-error';
import { useOutboxEntries } from './use-outbox';
import { useValueChange } from './use-value-change';

/** Queues one report and follows it. A refusal returns the status to `draft`. */
export function useReportSubmission() {
  const { t } = useTranslation();
  const { outbox, store } = useDependencies();
  const showToast = useToast();
  const [clientId, setClientId] = useState<string>();
  const queuedEntry = useOutboxEntries('report').find((entry) => entry.clientId === clientId);
  const isQueued = queuedEntry !== undefined;

  // The outbox keeps a rate-limited report, which is not needed while the form holds its text.
  useValueChange(queuedEntry?.refusal, () => {
    if (!queuedEntry?.refusal) return;
    setClientId(undefined);
    outbox.discard(queuedEntry.clientId);
    showToast({ message: formatRefusal(t, queuedEntry.refusal), tone: 'error' });
  });

  useEffect(() => {
    if (!isQueued) return undefined;
    return outbox.subscribeToRefusals(() => {
      const { entries } = store.getState().outbox;
      if (!entries.some((entry) => entry.clientId === clientId)) setClientId(undefined);
    });
  }, [isQueued, clientId, outbox, store]);

  const submittedStatus = isQueued ? 'queued' : 'sent';
  return {
    status: clientId ? submittedStatus : 'draft',
    submit: (report: OutboxPayload<'report'>) => setClientId(outbox.enqueue('report', report)),
  } as const;
}

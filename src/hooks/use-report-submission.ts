import { useEffect, useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { OutboxPayload } from '@/store/outbox/handlers';
import { useOutboxEntries } from './use-outbox';

/** Queues one report and follows it. A refusal returns the status to `draft`. */
export function useReportSubmission() {
  const { outbox, store } = useDependencies();
  const [clientId, setClientId] = useState<string>();
  const isQueued = useOutboxEntries('report').some((entry) => entry.clientId === clientId);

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

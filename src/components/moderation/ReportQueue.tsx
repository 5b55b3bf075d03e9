import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/containers/PagedList';
import { ReportQueueSkeleton } from '@/components/skeleton/ModerationSkeletons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useReportDecision, useReportQueue } from '@/hooks/use-moderation';
import { useNow } from '@/hooks/use-now';
import type { QueuedReport, ReportDecision } from '@/services/generated/api';
import { DecisionSheet, type DecisionDraft } from './DecisionSheet';
import { ReportCard } from './ReportCard';

export function ReportQueue({ onShowPhotos }: { onShowPhotos(): void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const now = useNow();
  const query = useReportQueue();
  const { mutate } = useReportDecision();
  const [selectedId, setSelectedId] = useState<string>();
  const [draft, setDraft] = useState<DecisionDraft>();
  const expandedReport = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];

  function submitDecision({ id }: QueuedReport, decision: ReportDecision) {
    setDraft(undefined);
    mutate(
      { id, decision },
      { onSuccess: () => showToast({ message: t(`moderation.outcomes.${decision.kind}`) }) },
    );
  }

  async function startAction(report: QueuedReport, kind: ReportDecision['kind']) {
    if (kind !== 'dismiss') return setDraft({ report, kind });
    const isConfirmed = await confirm({
      title: t('moderation.reports.dismissTitle'),
      message: t('moderation.reports.dismissMessage'),
      confirmLabel: t('moderation.reports.dismissConfirm'),
    });
    if (isConfirmed) submitDecision(report, { kind });
  }

  return (
    <>
      {query.data && <OfflineBanner className="mx-4 mb-3" />}
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            now={now}
            isExpanded={item === expandedReport}
            onExpand={() => setSelectedId(item.id)}
            onAction={(kind) => startAction(item, kind)}
          />
        )}
        skeleton={<ReportQueueSkeleton />}
        empty={
          <EmptyState
            illustration="dove"
            title={t('moderation.reports.emptyTitle')}
            message={t('moderation.reports.emptyMessage')}
          >
            <Button label={t('moderation.reports.emptyAction')} onPress={onShowPhotos} />
          </EmptyState>
        }
      />
      {draft && (
        <DecisionSheet
          {...draft}
          now={now}
          onDecide={(decision) => submitDecision(draft.report, decision)}
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { reportReasons } from '@/constants/report-reasons';
import type { QueuedReport, ReportDecision } from '@/services/generated/api';
import { formatModerationHistory } from '@/utils/format-moderation';
import { EvidencePhotos } from './EvidencePhotos';
import { ModeratedMemberRow } from './ModeratedMemberRow';

export interface DecisionDraft {
  report: QueuedReport;
  kind: Exclude<ReportDecision['kind'], 'dismiss'>;
}

interface DecisionSheetProps extends DecisionDraft {
  now: number;
  onDecide(decision: ReportDecision): void;
  onClose(): void;
}

/** Confirms an action against a member, with the reason that the member is shown. */
export function DecisionSheet({ report, kind, now, onDecide, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const hideablePhotos = report.photos.filter((candidate) => candidate.canHide);
  const [reason, setReason] = useState(report.reason);
  const [photo, setPhoto] = useState(hideablePhotos[0]);

  function confirmDecision() {
    if (kind !== 'hidePhoto') onDecide({ kind, reason });
    else if (photo) onDecide({ kind, reason, sourcePhotoId: photo.sourcePhotoId });
  }

  return (
    <Sheet
      title={t(`moderation.decision.${kind}.title`)}
      onClose={onClose}
      footer={
        <Button
          variant={kind === 'suspend' ? 'destructive' : 'primary'}
          label={t(`moderation.decision.${kind}.confirm`)}
          onPress={confirmDecision}
        />
      }
    >
      <ModeratedMemberRow
        member={report.member}
        subtitle={formatModerationHistory(t, report.member, now)}
      />
      {kind === 'hidePhoto' && (
        <Section title={t('moderation.decision.whichPhoto')}>
          <EvidencePhotos
            photos={hideablePhotos}
            reportedPhotoId={report.evidence.reportedPhotoId}
            selectedPhoto={photo}
            onPress={setPhoto}
          />
        </Section>
      )}
      <Section title={t('safety.reasonTitle')}>
        <ChipGroup
          options={reportReasons}
          getLabel={(option) => t(`moderation.reasons.${option}`)}
          selected={[reason]}
          maxCount={1}
          onChange={([option]) => setReason(option ?? reason)}
        />
        <Text variant="caption" className="text-muted-foreground">
          {t(`moderation.decision.${kind}.effect`)}
          {report.evidence.post && ` ${t('moderation.decision.postRemoval')}`}
        </Text>
      </Section>
    </Sheet>
  );
}

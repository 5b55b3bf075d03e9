import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ReportForm, type ReportDraft } from '@/components/safety/ReportForm';
import { ReportReceipt } from '@/components/safety/ReportReceipt';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useReportSubmission } from '@/hooks/use-report-submission';
import { getReportSubject, type ReportParams } from '@/utils/report-subject';

export function ReportScreen({ route }: StaticScreenProps<ReportParams>) {
  const { t } = useTranslation();
  const { status, submit } = useReportSubmission();
  const [draft, setDraft] = useState<ReportDraft>({ text: '' });
  const subject = getReportSubject(route.params);

  useDiscardGuard(status === 'draft' && draft.text.trim() !== '', {
    title: t('safety.report.discardTitle'),
    message: t('safety.report.discardMessage'),
  });

  return (
    <Screen>
      <StackHeader title={t(`safety.report.titles.${subject.kind}`)} />
      {status === 'draft' ? (
        <ReportForm
          subjectKind={subject.kind}
          draft={draft}
          onChange={setDraft}
          onSubmit={(fields) => submit({ ...fields, subject })}
        />
      ) : (
        <ReportReceipt memberId={route.params.memberId} isSent={status === 'sent'} />
      )}
    </Screen>
  );
}

import { useNavigation, usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ReportForm, type ReportDraft } from '@/components/safety/ReportForm';
import { ReportReceipt } from '@/components/safety/ReportReceipt';
import { useConfirm } from '@/context/confirm';
import { useReportSubmission } from '@/hooks/use-reports';
import { getReportSubject, type ReportParams } from '@/utils/report-subject';

export function ReportScreen({ route }: StaticScreenProps<ReportParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { status, submit } = useReportSubmission();
  const [draft, setDraft] = useState<ReportDraft>({ text: '' });
  const subject = getReportSubject(route.params);

  usePreventRemove(status === 'draft' && draft.text.trim() !== '', async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('safety.report.discardTitle'),
      message: t('safety.report.discardMessage'),
      confirmLabel: t('safety.report.discard'),
      cancelLabel: t('safety.report.keepWriting'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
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

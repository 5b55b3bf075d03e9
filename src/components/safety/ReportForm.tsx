import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { RadioCard } from '@/components/ui/RadioCard';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { reportReasons } from '@/constants/report-reasons';
import type { ReportReason, ReportSubject } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { countCodePoints } from '@/utils/text';

export interface ReportDraft {
  reason?: ReportReason;
  text: string;
}

interface ReportFormProps {
  subjectKind: ReportSubject['kind'];
  draft: ReportDraft;
  onChange(draft: ReportDraft): void;
  onSubmit(draft: Required<ReportDraft>): void;
}

export function ReportForm({ subjectKind, draft, onChange, onSubmit }: ReportFormProps) {
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { reason, text } = draft;

  const footer = (
    <>
      {hasSubmitted && !reason && (
        <FieldError message={t('safety.report.reasonRequired')} className="text-center" />
      )}
      <Button
        label={t('safety.report.send')}
        disabled={countCodePoints(text) > limits.reportTextMaxLength}
        onPress={() => (reason ? onSubmit({ reason, text }) : setHasSubmitted(true))}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <Notice
        tone="primary"
        illustration="shield"
        title={t('safety.report.anonymity')}
        message={t(`safety.report.evidence.${subjectKind}`)}
      />
      <Section title={t('safety.report.reasonQuestion')}>
        <View role="radiogroup" className="gap-2">
          {reportReasons.map((option) => (
            <RadioCard
              key={option}
              label={t(`safety.reasons.${option}.label`)}
              description={t(`safety.reasons.${option}.description`)}
              isSelected={option === reason}
              className="py-2"
              onPress={() => onChange({ ...draft, reason: option })}
            />
          ))}
        </View>
      </Section>
      <TextField
        multiline
        label={t('safety.report.details')}
        placeholder={t('safety.report.detailsPlaceholder')}
        lengthLimit={limits.reportTextMaxLength}
        value={text}
        onChangeText={(newText) => onChange({ ...draft, text: newText })}
      />
    </ScrollBody>
  );
}

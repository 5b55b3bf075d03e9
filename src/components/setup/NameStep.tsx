import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '@/components/profile/NameField';
import { Button } from '@/components/ui/Button';
import { useProfileForm } from '@/hooks/use-profile-form';
import { ExitSetupSheet } from './ExitSetupSheet';
import { StepLayout, type StepProps } from './StepLayout';

/** The birth date before it cannot be changed, so going back offers to leave. */
export function NameStep({ onContinue }: StepProps) {
  const { t } = useTranslation();
  const form = useProfileForm();
  const [isExiting, setIsExiting] = useState(false);

  async function submitName() {
    if (await form.save()) onContinue();
  }

  return (
    <StepLayout
      step="name"
      onBack={() => setIsExiting(true)}
      footer={
        <Button label={t('common.continue')} isLoading={form.isSaving} onPress={submitName} />
      }
    >
      <NameField form={form} autoFocus onSubmitEditing={submitName} />
      {isExiting && <ExitSetupSheet onClose={() => setIsExiting(false)} />}
    </StepLayout>
  );
}

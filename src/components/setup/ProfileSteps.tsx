import { useTranslation } from 'react-i18next';
import { AboutFields } from '@/components/profile/AboutFields';
import { DetailFields } from '@/components/profile/DetailFields';
import { Button } from '@/components/ui/Button';
import { useProfileForm, type ProfileForm } from '@/hooks/use-profile-form';
import { ProfileBonusNotice } from './ProfileBonusNotice';
import { StepLayout, type StepProps } from './StepLayout';

/** Going back saves too, so no typed text is lost. */
function createSaveHandler(form: ProfileForm, navigate: () => void) {
  return async () => {
    if (await form.save()) navigate();
  };
}

export function AboutStep({ onBack, onContinue }: StepProps) {
  const { t } = useTranslation();
  const form = useProfileForm();
  const footer = (
    <Button
      label={t('common.continue')}
      isLoading={form.isSaving}
      onPress={createSaveHandler(form, onContinue)}
    />
  );
  return (
    <StepLayout step="about" onBack={createSaveHandler(form, onBack)} footer={footer}>
      <AboutFields form={form} />
      <ProfileBonusNotice />
    </StepLayout>
  );
}

export function DetailsStep({ onBack, onContinue }: StepProps) {
  const { t } = useTranslation();
  const form = useProfileForm();
  const { heightCm, bodyType, position, relationship, languages } = form.values;
  const isEmpty = ![heightCm, bodyType, position, relationship, ...languages].some(Boolean);
  const footer = (
    <Button
      label={isEmpty ? t('setup.details.skip') : t('common.continue')}
      variant={isEmpty ? 'tinted' : 'primary'}
      isLoading={form.isSaving}
      onPress={createSaveHandler(form, onContinue)}
    />
  );
  return (
    <StepLayout step="details" onBack={createSaveHandler(form, onBack)} footer={footer}>
      <DetailFields form={form} />
    </StepLayout>
  );
}

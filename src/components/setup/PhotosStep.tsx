import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoEditor } from '@/components/profile/PhotoEditor';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useMe } from '@/hooks/use-me';
import { useIsUploadingPhotos } from '@/hooks/use-photo-uploads';
import { findUsablePhoto } from '@/utils/own-profile';
import { ProfileBonusNotice } from './ProfileBonusNotice';
import { StepLayout, type StepProps } from './StepLayout';

export function PhotosStep({ onBack, onContinue }: StepProps) {
  const { t } = useTranslation();
  const hasPhoto = findUsablePhoto(useMe()) !== null;
  const isUploading = useIsUploadingPhotos();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const footer = (
    <>
      {isSubmitted && !hasPhoto && !isUploading && (
        <FieldError message={t('setup.photos.required')} className="text-center" />
      )}
      <Button
        label={isUploading ? t('setup.photos.uploading') : t('common.continue')}
        isLoading={isUploading}
        onPress={hasPhoto ? onContinue : () => setIsSubmitted(true)}
      />
    </>
  );
  return (
    <StepLayout step="photos" onBack={onBack} footer={footer}>
      <PhotoEditor />
      <ProfileBonusNotice />
    </StepLayout>
  );
}

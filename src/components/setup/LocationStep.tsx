import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CitySearch } from '@/components/location/CitySearch';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useBackButton } from '@/hooks/use-back-button';
import { usePositionRequest } from '@/hooks/use-location-permission';
import { useSaveFirstLocation } from '@/hooks/use-setup';
import type { City, LocationUpdate } from '@/services/generated/api';
import { formatError } from '@/utils/format-error';
import { LocationExplanation } from './LocationExplanation';
import { StepLayout, type StepProps } from './StepLayout';

export function LocationStep({ onBack, onContinue }: StepProps) {
  const { t } = useTranslation();
  const { requestPosition, isLocating } = usePositionRequest();
  const saveLocation = useSaveFirstLocation();
  const [isPickingCity, setIsPickingCity] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isBusy = isLocating || saveLocation.isPending;
  const isSavingCity = saveLocation.isPending && saveLocation.variables.mode === 'city';
  const closeSearch = () => setIsPickingCity(false);
  useBackButton(closeSearch, isPickingCity);

  function submitLocation(update: LocationUpdate) {
    setErrorMessage(undefined);
    saveLocation.mutate(update, {
      onSuccess: onContinue,
      onError: (error) => setErrorMessage(formatError(t, error)),
    });
  }

  async function submitPosition() {
    const result = await requestPosition();
    if ('position' in result) submitLocation({ mode: 'approximate', position: result.position });
    else if (result.failure === 'unavailable') setErrorMessage(t('location.failures.unavailable'));
    else setIsPickingCity(true);
  }

  function submitCity(city: City) {
    closeSearch();
    submitLocation({ mode: 'city', cityId: city.id });
  }

  if (isPickingCity) {
    return (
      <CitySearch
        label={t('location.search.homeLabel')}
        onSelect={submitCity}
        onBack={closeSearch}
      />
    );
  }
  const footer = (
    <>
      <FieldError message={errorMessage} className="text-center" />
      <Button
        icon={LocateFixed}
        label={isLocating ? t('location.locating') : t('setup.location.usePosition')}
        isLoading={isBusy && !isSavingCity}
        disabled={isSavingCity}
        onPress={submitPosition}
      />
      <Button
        variant="ghost"
        size="medium"
        label={t('setup.location.pickCity')}
        isLoading={isSavingCity}
        disabled={isBusy && !isSavingCity}
        onPress={() => setIsPickingCity(true)}
      />
    </>
  );
  return (
    <StepLayout step="location" onBack={onBack} footer={footer}>
      <LocationExplanation />
    </StepLayout>
  );
}

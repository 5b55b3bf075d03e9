import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProtectedCountryNotice } from '@/components/location/ProtectedCountryNotice';
import { VisibilitySwitches } from '@/components/location/VisibilitySwitches';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Spinner } from '@/components/ui/Spinner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDependencies } from '@/context/dependencies';
import { locationModes } from '@/hooks/use-location-choice';
import { useLocationSettings } from '@/hooks/use-location-settings';
import { useMe } from '@/hooks/use-me';
import { useCompleteSetup } from '@/hooks/use-setup';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hasErrorCode } from '@/services/request-error';
import { setupChanged } from '@/store/setup.slice';
import { formatError } from '@/utils/format-error';
import { InviteCodeField } from './InviteCodeField';
import { StepLayout, type StepProps } from './StepLayout';
import { TilePreview } from './TilePreview';

export function VisibilityStep({ onBack }: StepProps) {
  const { t } = useTranslation();
  const { outbox } = useDependencies();
  const dispatch = useAppDispatch();
  const { location, privacy } = useMe();
  const { announceJoin, inviteCode } = useAppSelector((state) => state.setup);
  const { changeMode, isLocating } = useLocationSettings();
  const completeSetup = useCompleteSetup();
  if (!location) return null;

  const { mode } = location;
  const { showInExplore, showInViewers } = privacy;
  const isLocationOff = mode === 'off';
  const choices = { location: { mode }, showInExplore, showInViewers, announceJoin, inviteCode };

  const errorMessage = completeSetup.error ? formatError(t, completeSetup.error) : undefined;
  const isInviteError = hasErrorCode(completeSetup.error, 'invite_invalid');

  return (
    <StepLayout step="visibility" onBack={onBack}>
      <ProtectedCountryNotice />
      <TilePreview location={location} />
      <Section title={t('location.sharing')} trailing={isLocating && <Spinner />}>
        <SegmentedControl
          segments={locationModes.map((value) => ({
            value,
            label: t(`location.modes.${value}.shortTitle`),
          }))}
          value={mode}
          onChange={changeMode}
        />
      </Section>
      <Card className="py-2">
        <VisibilitySwitches
          values={privacy}
          isLocationOff={isLocationOff}
          onChange={(changes) => outbox.enqueue('privacy', changes)}
        />
        <SwitchRow
          label={t('setup.visibility.announceJoin')}
          value={announceJoin && !isLocationOff}
          disabled={isLocationOff}
          onChange={(value) => dispatch(setupChanged({ announceJoin: value }))}
        />
      </Card>
      <InviteCodeField
        value={inviteCode}
        error={isInviteError ? errorMessage : undefined}
        onChange={(value) => {
          if (completeSetup.isError) completeSetup.reset();
          dispatch(setupChanged({ inviteCode: value }));
        }}
      />
      {/* Not a footer: on a small screen every choice must scroll into view before this button. */}
      <View className="grow justify-end gap-2">
        {!isInviteError && <FieldError message={errorMessage} className="text-center" />}
        <Button
          label={t('setup.visibility.finish')}
          isLoading={completeSetup.isPending}
          disabled={isLocating}
          onPress={() => completeSetup.mutate(choices)}
        />
      </View>
    </StepLayout>
  );
}

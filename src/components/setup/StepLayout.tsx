import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Intro } from '@/components/containers/Intro';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { SetupHeader } from '@/components/containers/SetupHeader';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useBackButton } from '@/hooks/use-back-button';
import { setupSteps, type SetupStep } from '@/utils/setup-steps';

/** The birth date is step 1. */
const FIRST_STEP_NUMBER = 2;

export interface StepProps {
  onBack(): void;
  onContinue(): void;
}

interface StepLayoutProps extends PropsWithChildren, Pick<StepProps, 'onBack'> {
  step: SetupStep;
  footer?: ReactNode;
}

export function StepLayout({ step, onBack, footer, children }: StepLayoutProps) {
  const { t } = useTranslation();
  useBackButton(onBack, useIsFocused());
  return (
    <>
      <SetupHeader step={setupSteps.indexOf(step) + FIRST_STEP_NUMBER} onBack={onBack} />
      <OfflineBanner message={t('setup.offline')} className="mx-4 mb-1" />
      <ScrollBody footer={footer}>
        <Intro title={t(`setup.${step}.title`)} description={t(`setup.${step}.description`)} />
        {children}
      </ScrollBody>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { StackHeader } from './Header';

const SETUP_STEP_COUNT = 7;

/** The progress header of profile setup. `step` counts from 1, which is the birth date. */
export function SetupHeader({ step, onBack }: { step: number; onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <StackHeader onBack={onBack}>
      <View aria-hidden className="flex-1 flex-row gap-1">
        {Array.from({ length: SETUP_STEP_COUNT }, (_, index) => (
          <View
            key={index}
            className={`h-1 flex-1 rounded-full ${index < step ? 'bg-primary' : 'bg-primary-tint'}`}
          />
        ))}
      </View>
      <Text variant="small" className="font-semibold text-muted-foreground">
        {t('auth.setupProgress', { step, stepCount: SETUP_STEP_COUNT })}
      </Text>
    </StackHeader>
  );
}

import Animated, { FadeIn } from 'react-native-reanimated';
import { Screen } from '@/components/containers/Screen';
import { LocationStep } from '@/components/setup/LocationStep';
import { NameStep } from '@/components/setup/NameStep';
import { PhotosStep } from '@/components/setup/PhotosStep';
import { AboutStep, DetailsStep } from '@/components/setup/ProfileSteps';
import { VisibilityStep } from '@/components/setup/VisibilityStep';
import { useSetupStep } from '@/hooks/use-setup';

const stepComponents = {
  name: NameStep,
  photos: PhotosStep,
  about: AboutStep,
  details: DetailsStep,
  location: LocationStep,
  visibility: VisibilityStep,
};

export function SetupScreen() {
  const { step, goBack, goForward } = useSetupStep();
  const Step = stepComponents[step];
  return (
    <Screen>
      <Animated.View key={step} entering={FadeIn.duration(180)} style={{ flex: 1 }}>
        <Step onBack={goBack} onContinue={goForward} />
      </Animated.View>
    </Screen>
  );
}

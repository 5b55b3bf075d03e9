import EyeOff from 'lucide-react-native/icons/eye-off';
import Radar from 'lucide-react-native/icons/radar';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { PhotoPlaceholder } from '@/components/member/PhotoPlaceholder';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

/** Below this height the drawing would push the explanation off the screen. */
const MIN_HEIGHT_FOR_DRAWING = 700;

const facts = [
  { name: 'rounded', icon: Radar },
  { name: 'foreground', icon: Smartphone },
  { name: 'control', icon: EyeOff },
] as const;

const markers = [
  { distanceKm: 1, style: { left: '19%', top: 22 } },
  { distanceKm: 2, style: { right: '17%', top: 30 } },
  { distanceKm: 4, style: { left: '8%', bottom: 14 } },
  { distanceKm: 5, style: { right: '7%', bottom: 10 } },
] as const;

function NearbyDrawing() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="h-48 items-center justify-center overflow-hidden rounded-card bg-primary-tint"
    >
      <View className="absolute size-[300px] rounded-full bg-primary/10" />
      <View className="absolute size-[200px] rounded-full bg-primary/10" />
      <View className="absolute size-[104px] rounded-full bg-primary/10" />
      <Illustration name="pin" size={60} />
      {markers.map(({ distanceKm, style }, index) => (
        <View key={distanceKm} className="absolute items-center" style={style}>
          <View className="size-11 overflow-hidden rounded-full border-2 border-background">
            <PhotoPlaceholder seed={index} />
          </View>
          <View className="-mt-2 rounded-full bg-background px-2 py-0.5">
            <Text variant="tiny" maxFontSizeMultiplier={1}>
              {t('common.member.distance', { distanceKm })}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Says what happens to the location, before the system asks for it. */
export function LocationExplanation() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      {height >= MIN_HEIGHT_FOR_DRAWING && <NearbyDrawing />}
      {facts.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="size-10 items-center justify-center rounded-full bg-primary-tint">
            <Icon icon={icon} color="primary" />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t(`setup.location.facts.${name}.title`)}</Text>
            <Text variant="caption" className="text-muted-foreground">
              {t(`setup.location.facts.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}

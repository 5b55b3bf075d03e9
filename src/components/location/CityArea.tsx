import { View } from 'react-native';
import { Illustration } from '@/components/ui/Illustration';
import { useDependencies } from '@/context/dependencies';
import { useTheme } from '@/context/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { City } from '@/services/generated/api';

/** The rings can extend past the container; the card around it clips them. */
function AreaDrawing() {
  return (
    <View className="flex-1 items-center justify-center">
      <View className="absolute size-40 rounded-full bg-primary/10" />
      <View className="absolute size-[116px] rounded-full bg-primary/10" />
      <View className="absolute size-20 rounded-full bg-primary/10" />
      <Illustration name="globe" size={52} />
    </View>
  );
}

/** A city's area, never a member. It is a drawing without a map key, a city or a network. */
export function CityArea({ city, className }: { city: City | undefined; className?: string }) {
  const { CityMap } = useDependencies();
  const { colors, scheme } = useTheme();
  const isOnline = useIsOnline();
  return (
    <View aria-hidden pointerEvents="none" className={className}>
      {CityMap && city && isOnline ? (
        <CityMap center={city.center} color={colors.primary} scheme={scheme} />
      ) : (
        <AreaDrawing />
      )}
    </View>
  );
}

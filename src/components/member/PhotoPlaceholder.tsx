import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { fixedColors, placeholderGradients } from '@/constants/palette';

/** A silhouette that fills its parent. `seed` picks the colors. */
export function PhotoPlaceholder({ seed }: { seed: number }) {
  const colors =
    placeholderGradients[seed % placeholderGradients.length] ?? placeholderGradients[0];
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 80 100"
        preserveAspectRatio="xMidYMid slice"
        aria-hidden
      >
        <Circle cx={40} cy={42} r={16} fill={fixedColors.white} fillOpacity={0.6} />
        <Path d="M8 100c0-24 12-36 32-36s32 12 32 36z" fill={fixedColors.white} fillOpacity={0.6} />
      </Svg>
    </LinearGradient>
  );
}

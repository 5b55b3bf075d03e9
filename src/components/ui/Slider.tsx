import {
  RangeSlider as NativeRangeSlider,
  Slider as NativeSlider,
} from '@react-native-assets/slider';
import { View } from 'react-native';
import { useTheme } from '@/context/theme';
import { playHaptic } from '@/utils/haptics';

const THUMB_SIZE = 28;

interface SliderProps<Value> {
  label: string;
  minimum: number;
  maximum: number;
  value: Value;
  onChange(value: Value): void;
}

function useSliderProps<Value>({ label, minimum, maximum, onChange }: SliderProps<Value>) {
  const { colors } = useTheme();
  return {
    'aria-label': label,
    minimumValue: minimum,
    maximumValue: maximum,
    step: 1,
    trackHeight: 4,
    thumbSize: THUMB_SIZE,
    thumbTintColor: colors.white,
    thumbStyle: { borderWidth: 2, borderColor: colors.primary },
    style: { height: 44 },
    onValueChange(value: Value) {
      playHaptic('selection');
      onChange(value);
    },
  };
}

/** Chooses one integer. */
export function Slider(props: SliderProps<number>) {
  const { colors } = useTheme();
  return (
    <View style={{ paddingHorizontal: THUMB_SIZE / 2 }}>
      <NativeSlider
        {...useSliderProps(props)}
        value={props.value}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors['primary-tint']}
      />
    </View>
  );
}

/** Chooses a range of integers. */
export function RangeSlider(props: SliderProps<[number, number]>) {
  const { colors } = useTheme();
  return (
    <View style={{ paddingHorizontal: THUMB_SIZE / 2 }}>
      <NativeRangeSlider
        {...useSliderProps(props)}
        range={props.value}
        inboundColor={colors.primary}
        outboundColor={colors['primary-tint']}
      />
    </View>
  );
}

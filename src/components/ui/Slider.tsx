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

function useSliderProps<Value>({ minimum, maximum, onChange }: SliderProps<Value>) {
  const { colors } = useTheme();
  return {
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

/** Chooses one integer. `valueText` is the value as a screen reader says it. */
export function Slider({ valueText, ...props }: SliderProps<number> & { valueText: string }) {
  const { colors } = useTheme();
  const { label, minimum, maximum, value, onChange } = props;
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(
          nativeEvent.actionName === 'increment'
            ? Math.min(maximum, value + 1)
            : Math.max(minimum, value - 1),
        )
      }
      style={{ paddingHorizontal: THUMB_SIZE / 2 }}
    >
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
        aria-label={props.label}
        range={props.value}
        inboundColor={colors.primary}
        outboundColor={colors['primary-tint']}
      />
    </View>
  );
}

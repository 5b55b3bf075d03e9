import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '@/utils/class-names';

/** The root of a screen. It keeps content below the status bar. */
export function Screen({ className, ...props }: ViewProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses('flex-1 bg-background', className)}
      style={{ paddingTop: top }}
      {...props}
    />
  );
}

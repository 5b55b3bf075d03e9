import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that reports its layout only to its current `onLayout`. A layout event can arrive
 * after the list has shrunk, and FlashList throws on the index of a removed item.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => void (onLayoutRef.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

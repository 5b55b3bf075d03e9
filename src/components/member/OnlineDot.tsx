import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { mergeClasses } from '@/utils/class-names';

/** Hidden while this device is offline, because a cached state would be out of date. */
export function OnlineDot({ className }: { className?: string }) {
  if (!useIsOnline()) return null;
  return (
    <View
      testID="online-dot"
      className={mergeClasses('size-[9px] rounded-full bg-online', className)}
    />
  );
}

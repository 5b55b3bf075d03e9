import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/utils/class-names';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClasses('rounded-card bg-card p-4', className)} {...props} />;
}

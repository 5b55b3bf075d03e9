import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Muted text at the end of the title's line, such as a slider's value. */
  detail?: string;
  trailing?: ReactNode;
  className?: string;
}

export function Section({ title, detail, trailing, className, children }: SectionProps) {
  return (
    <View className={mergeClasses('gap-2.5', className)}>
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="label" className="flex-1">
          {title}
        </Text>
        {detail && <Text className="text-[14px] text-muted-foreground">{detail}</Text>}
        {trailing}
      </View>
      {children}
    </View>
  );
}

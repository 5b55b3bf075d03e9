import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { IllustrationName } from '@/constants/illustrations';
import { useIsCompact } from '@/hooks/use-is-compact';
import { mergeClasses } from '@/utils/class-names';
import { HeroIllustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
  className?: string;
}

/** Children are the next steps, usually buttons. */
export function EmptyState({ illustration, title, message, className, children }: EmptyStateProps) {
  const spacing = useIsCompact() ? 'py-4' : 'min-h-[440px] py-10';
  return (
    <View className={mergeClasses('grow items-center justify-center px-6', spacing, className)}>
      <HeroIllustration name={illustration} />
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text className="mt-2 text-center text-muted-foreground">{message}</Text>
      <View className="mt-5 max-w-full items-center gap-1">{children}</View>
    </View>
  );
}

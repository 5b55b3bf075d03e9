import type { PropsWithChildren } from 'react';
import { Text } from './Text';

/** The caption below the last item of a list. */
export function ListEndNote({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" className="pt-4 text-center text-muted-foreground">
      {children}
    </Text>
  );
}

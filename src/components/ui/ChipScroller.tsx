import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ role, children }: PropsWithChildren<{ role?: 'radiogroup' }>) {
  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  );
}

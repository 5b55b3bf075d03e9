import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import type { IllustrationName } from '@/constants/illustrations';
import { useDismissKeyboard } from '@/hooks/use-dismiss-keyboard';
import { Illustration } from './Illustration';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogContent {
  title: string;
  message?: string;
  illustration?: IllustrationName;
}

/** Render it only while it is open. Children are its buttons. `useConfirm` covers yes-or-no questions. */
export function Dialog({
  title,
  message,
  illustration,
  onClose,
  children,
}: PropsWithChildren<DialogContent & { onClose(): void }>) {
  useDismissKeyboard();
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="flex-1 items-center justify-center px-6 py-12" pointerEvents="box-none">
        <ScrollView
          bounces={false}
          className="w-full max-w-sm grow-0 rounded-sheet bg-overlay"
          contentContainerClassName="items-center px-5 pb-4 pt-6"
        >
          {illustration && <Illustration name={illustration} size={72} />}
          <Text role="heading" variant="heading" className="mt-2 text-center">
            {title}
          </Text>
          {message && <Text className="mt-2 text-center text-muted-foreground">{message}</Text>}
          <View className="mt-5 gap-1 self-stretch">{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomGap, useScrollBottomPadding } from '@/hooks/use-insets';
import { mergeClasses } from '@/utils/class-names';

const KEYBOARD_GAP = 12;
/** Room for the focused field's error message. */
const FIELD_CLEARANCE = 40;

interface ScrollBodyProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  className?: string;
}

/** A screen's scrolling content. It keeps the focused field and the footer clear of the keyboard. */
export function ScrollBody({ footer, refreshControl, className, children }: ScrollBodyProps) {
  const bottomGap = useBottomGap();
  const bottomPadding = useScrollBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 16 : bottomPadding }}
      >
        <View className={mergeClasses('grow gap-4 px-4 pt-1', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomGap - KEYBOARD_GAP }}>
          <View
            className="gap-2 bg-background px-4 pt-2"
            style={{ paddingBottom: bottomGap }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomGap } from '@/hooks/use-insets';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's line. */
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
}

/**
 * A bottom sheet that drags to dismiss. Render it only while it is open. Its children render one
 * frame late, through a portal, so a text field must keep its state in a component inside it.
 */
export function Sheet({ title, headerAction, footer, onClose, children }: SheetProps) {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomGap = useBottomGap();
  const offset = useSharedValue(height);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onClose);
      // The owner may keep the sheet open, for example to ask about unsaved text.
      offset.set(withTiming(0, SLIDE));
    });

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomGap / 2}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 12 }}
      >
        <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
          <View className="shrink rounded-t-sheet bg-overlay" style={{ paddingBottom: bottomGap }}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-5 pt-2.5">
                <View className="h-1 w-10 self-center rounded-full bg-border" />
                <View className="min-h-12 flex-row items-center gap-3">
                  <Text role="heading" variant="heading" className="flex-1 text-accent">
                    {title}
                  </Text>
                  {headerAction}
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName="gap-4 px-5 pb-3"
            >
              {children}
            </ScrollView>
            {footer && <View className="px-4 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IllustrationName } from '@/constants/illustrations';
import { floatingShadow } from '@/constants/palette';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISPLAY_MS = 4000;
const DISPLAY_WITH_ACTION_MS = 6000;

export interface ToastOptions {
  message: string;
  tone?: 'error';
  illustration?: IllustrationName;
  action?: { label: string; onPress(): void };
}

interface ToastProps {
  toast: ToastOptions;
  onDismiss(toast: ToastOptions): void;
}

function Toast({ toast, onDismiss }: ToastProps) {
  const { message, tone, illustration, action } = toast;
  useEffect(() => {
    const timer = setTimeout(
      () => onDismiss(toast),
      toast.action ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  // Only a toast with an action takes touches; the header under any other stays usable.
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={{ maxWidth: '100%', pointerEvents: action ? 'auto' : 'none' }}
    >
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-2.5 rounded-3xl bg-foreground px-4"
        style={{ boxShadow: floatingShadow }}
      >
        {tone === 'error' && <Icon icon={CircleAlert} size={18} color="background" />}
        {illustration && <Illustration name={illustration} size={24} />}
        <Text variant="caption" className="shrink py-3 font-medium text-background">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            className="min-h-11 justify-center pl-2"
            onPress={() => {
              onDismiss(toast);
              action.onPress();
            }}
          >
            <Text variant="caption" className="font-bold text-background underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

export function ToastStack({
  toasts,
  onDismiss,
}: { toasts: ToastOptions[] } & Pick<ToastProps, 'onDismiss'>) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-4 items-center gap-2"
      style={{ top: top + 6 }}
      pointerEvents="box-none"
    >
      {toasts.map((toast) => (
        <Toast key={toast.message} toast={toast} onDismiss={onDismiss} />
      ))}
    </View>
  );
}

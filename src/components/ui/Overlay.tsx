import { useIsFocused } from '@react-navigation/native';
import { Portal } from '@rn-primitives/portal';
import { useId, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useHideScreensBehind } from '@/context/overlay-layers';
import { useBackButton } from '@/hooks/use-back-button';

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose(): void;
}

/** A modal layer above the navigator. It hides while another screen covers the one that owns it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const name = useId();
  const isFocused = useIsFocused();
  useBackButton(onClose, isFocused);
  useHideScreensBehind(isFocused);

  return (
    <Portal name={name}>
      <View
        key={name}
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { display: isFocused ? 'flex' : 'none' }]}
      >
        <Animated.View entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={onClose}
            className="flex-1 bg-black/50"
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

import type { PropsWithChildren } from 'react';
import { Pressable, Text, View } from 'react-native';
import { palettes } from '@/constants/palette';

// The panel renders outside the app's providers, so it has its own plain controls.
export const panelColors = palettes.dark;

export function PanelGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={{ gap: 8 }}>
      <Text style={{ color: panelColors.accent, fontWeight: '600' }}>{title}</Text>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>{children}</View>
    </View>
  );
}

export function PanelButton({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={{
        padding: 12,
        borderRadius: 22,
        backgroundColor: isSelected ? panelColors.primary : panelColors.card,
      }}
    >
      <Text
        style={{ color: isSelected ? panelColors['primary-foreground'] : panelColors.foreground }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

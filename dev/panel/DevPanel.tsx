import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { getDevSetting } from '../dev-settings';
import { BillingSection } from './BillingSection';
import { PanelButton, panelColors } from './controls';
import { LocationSection } from './LocationSection';
import { PushSection } from './PushSection';
import type { SectionProps } from './section-props';
import { ServerSection } from './ServerSection';

/** Opens from a narrow handle on the screen's right edge. */
export function DevPanel({ dependencies, fakes }: Omit<SectionProps, 'runCommand'>) {
  const [isHidden, setIsHidden] = useState(true);
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('');
  useEffect(() => void getDevSetting('isPanelHidden', false).then(setIsHidden), []);

  async function runCommand(command: () => unknown) {
    setStatus('Working…');
    try {
      await command();
      void dependencies.queryClient.invalidateQueries();
      setStatus('');
      setIsOpen(false);
    } catch (error) {
      setStatus(String(error));
    }
  }

  if (isHidden) return null;
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        hitSlop={10}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  const sectionProps = { dependencies, fakes, runCommand };
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <PanelButton label="Close the dev panel" onPress={() => setIsOpen(false)} />
      {status !== '' && <Text style={{ color: panelColors.accent }}>{status}</Text>}
      <ServerSection {...sectionProps} />
      <LocationSection {...sectionProps} />
      <BillingSection {...sectionProps} />
      <PushSection {...sectionProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    paddingHorizontal: 3,
    paddingVertical: 8,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: panelColors.border,
  },
  handleText: {
    color: panelColors.foreground,
    fontSize: 9,
    fontWeight: '700',
    textAlign: 'center',
  },
  panel: { ...StyleSheet.absoluteFill, backgroundColor: panelColors.background },
  content: { gap: 20, padding: 16, paddingVertical: 56 },
});

import { useEffect, useState } from 'react';
import {
  getStoreBehavior,
  setStoreBehavior,
  storeBehaviors,
  type StoreBehavior,
} from '../fakeBilling';
import { PanelButton, PanelGroup } from './controls';
import type { SectionProps } from './section-props';

const labels: Record<StoreBehavior, string> = {
  success: 'Succeeds',
  cancel: 'Is canceled',
  failure: 'Fails',
  pending: 'Awaits approval',
  unavailable: 'Finds no store',
};

export function BillingSection({ fakes, runCommand }: SectionProps) {
  const [selectedBehavior, setSelectedBehavior] = useState<StoreBehavior>();
  useEffect(() => void getStoreBehavior().then(setSelectedBehavior), []);
  return (
    <PanelGroup title="The next purchase">
      {storeBehaviors.map((behavior) => (
        <PanelButton
          key={behavior}
          label={labels[behavior]}
          isSelected={behavior === selectedBehavior}
          onPress={() => runCommand(() => setStoreBehavior(behavior))}
        />
      ))}
      <PanelButton
        label="Approve pending purchases"
        onPress={() => runCommand(fakes.billing.approvePendingPurchases)}
      />
    </PanelGroup>
  );
}

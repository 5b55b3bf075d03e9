import { useEffect, useEffectEvent } from 'react';
import type { StorePurchase } from '@/adapters/billing';
import { useDependencies } from '@/context/dependencies';
import { subscriptionQueryKey } from './use-billing';
import { useOnForeground } from './use-on-foreground';
import { usePurchaseVerification } from './use-purchase-verification';
import { useReloadOnEvents } from './use-reload-on-events';

/**
 * Delivers purchases whose verification was cut off, and those that complete later. A failure here
 * is silent: the store keeps the purchase, and the next start or reconnection tries again.
 */
export function usePurchaseDelivery(): void {
  const { billing } = useDependencies();
  const { deliverPurchase, deliverStoredPurchases } = usePurchaseVerification();

  useOnForeground(() => void deliverStoredPurchases().catch(() => undefined));

  const handleUpdate = useEffectEvent(
    (purchase: StorePurchase) => void deliverPurchase(purchase).catch(() => undefined),
  );
  useEffect(() => billing.onUpdate((purchase) => handleUpdate(purchase)), [billing]);

  useReloadOnEvents(subscriptionQueryKey, 'account.changed');
}

import { NoticeDialog } from '@/components/safety/NoticeDialog';
import { useBonusClaims } from '@/hooks/use-bonus-claims';
import { useMemberRemoval } from '@/hooks/use-member-removal';
import { usePositionSync } from '@/hooks/use-position-sync';
import { usePurchaseDelivery } from '@/hooks/use-purchase-delivery';
import { usePushEvents } from '@/hooks/use-push-events';
import { useRefusedEditToast } from '@/hooks/use-refused-edit';
import { useReloadOnEvents } from '@/hooks/use-reload-on-events';
import { useSocketConnection } from '@/hooks/use-socket-connection';
import { meQueryKey } from '@/services/me.service';

/** What runs in the background of every screen once a member has finished setup. */
export function MemberEffects() {
  useReloadOnEvents(meQueryKey, 'account.changed');
  useSocketConnection();
  useMemberRemoval();
  usePositionSync();
  usePushEvents();
  useRefusedEditToast();
  useBonusClaims();
  usePurchaseDelivery();
  return <NoticeDialog />;
}

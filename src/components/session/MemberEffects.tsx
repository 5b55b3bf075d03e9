import { useQueryClient } from '@tanstack/react-query';
import { NoticeDialog } from '@/components/safety/NoticeDialog';
import { useBonusClaims } from '@/hooks/use-bonus-claims';
import { useMemberRemoval } from '@/hooks/use-member-removal';
import { usePositionSync } from '@/hooks/use-position-sync';
import { usePurchaseDelivery } from '@/hooks/use-purchase-delivery';
import { usePushEvents } from '@/hooks/use-push-events';
import { useRefusedEditToast } from '@/hooks/use-refused-edit';
import { useServerEvent } from '@/hooks/use-server-event';
import { useSocketConnection } from '@/hooks/use-socket-connection';
import { meQueryKey } from '@/services/me.service';

/** What runs in the background of every screen once a member has finished setup. */
export function MemberEffects() {
  const queryClient = useQueryClient();
  useServerEvent('account.changed', () => queryClient.invalidateQueries({ queryKey: meQueryKey }));
  useSocketConnection();
  useMemberRemoval();
  usePositionSync();
  usePushEvents();
  useRefusedEditToast();
  useBonusClaims();
  usePurchaseDelivery();
  return <NoticeDialog />;
}

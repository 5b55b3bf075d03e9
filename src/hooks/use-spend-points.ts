import { onlineManager, useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { IllustrationName } from '@/constants/illustrations';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { hasErrorCode, isRetryable } from '@/services/request-error';
import { walletQueryKey } from '@/services/wallet.service';
import { spendAnswered, spendSent } from '@/store/points.slice';
import { playHaptic } from '@/utils/haptics';
import { useErrorToast } from './use-error-toast';
import { useShortfallDialog } from './use-shortfall-dialog';
import { useBalance } from './use-wallet';

export interface Spend {
  /** Identifies what is bought. A retry of the same item repeats the unanswered idempotency key. */
  itemId: string;
  cost: number;
  /** For an item that expires: after this long, buying it again is a new spend and not a retry. */
  durationMs?: number;
  title: string;
  message?: string;
  illustration: IllustrationName;
  confirmLabel: string;
  /** The query that shows the item. The spend stays pending until it is refetched. */
  queryKey?: QueryKey;
  send(idempotencyKey: string): Promise<unknown>;
}

/**
 * The one way to spend points. `spendPoints` confirms, sends, shows any refusal, and resolves to
 * whether the item was bought.
 */
export function useSpendPoints() {
  const { t } = useTranslation();
  const { store } = useDependencies();
  const queryClient = useQueryClient();
  const balance = useBalance();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const showShortfall = useShortfallDialog();

  const mutation = useMutation({
    mutationFn({ itemId, send, idempotencyKey }: Spend & { idempotencyKey: string }) {
      store.dispatch(spendSent({ itemId, idempotencyKey, sentAtMs: Date.now() }));
      return send(idempotencyKey);
    },
    onError(error, { cost }) {
      if (!hasErrorCode(error, 'insufficient_points')) showError(error);
      else void showShortfall(error.details.balance ?? 0, error.details.cost ?? cost);
    },
    async onSettled(_result, error, { itemId, queryKey }) {
      if (!isRetryable(error)) store.dispatch(spendAnswered(itemId));
      void queryClient.invalidateQueries({ queryKey: walletQueryKey });
      const itemRefetch = queryKey && queryClient.invalidateQueries({ queryKey });
      if (error) return;
      await itemRefetch;
      playHaptic('success');
    },
  });

  function findUnansweredKey({ itemId, durationMs = Infinity }: Spend): string | undefined {
    const pending = store.getState().points.pendingSpends[itemId];
    return pending && Date.now() < pending.sentAtMs + durationMs
      ? pending.idempotencyKey
      : undefined;
  }

  async function spendPoints(spend: Spend): Promise<boolean> {
    if (!onlineManager.isOnline()) {
      showToast({ message: t('wallet.spend.offline'), tone: 'error' });
      return false;
    }
    // An unanswered spend may have been charged already, so the balance says nothing about a retry.
    const unansweredKey = findUnansweredKey(spend);
    const knownBalance = unansweredKey ? undefined : balance;
    if (knownBalance !== undefined && knownBalance < spend.cost) {
      await showShortfall(knownBalance, spend.cost);
      return false;
    }

    const idempotencyKey = unansweredKey ?? randomUUID();
    const sentences = [
      spend.message,
      knownBalance && t('wallet.spend.remainder', { count: knownBalance - spend.cost }),
      unansweredKey && t('wallet.spend.retry'),
    ];
    const isConfirmed = await confirm({
      title: spend.title,
      message: sentences.filter(Boolean).join('\n'),
      illustration: spend.illustration,
      confirmLabel: spend.confirmLabel,
      cancelLabel: t('wallet.spend.cancel'),
    });
    if (!isConfirmed) return false;
    return mutation.mutateAsync({ ...spend, idempotencyKey }).then(
      () => true,
      () => false,
    );
  }

  return { spendPoints, isPending: mutation.isPending };
}

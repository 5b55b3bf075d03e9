import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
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
    onSuccess: () => playHaptic('success'),
    onError(error, { cost }) {
      if (!hasErrorCode(error, 'insufficient_points')) showError(error);
      else void showShortfall(error.details.balance ?? 0, error.details.cost ?? cost);
    },
    onSettled(_result, error, { itemId }) {
      if (!isRetryable(error)) store.dispatch(spendAnswered(itemId));
      void queryClient.invalidateQueries({ queryKey: walletQueryKey });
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
    const remainder = unansweredKey || balance === undefined ? undefined : balance - spend.cost;
    if (remainder !== undefined && remainder < 0) {
      await showShortfall(remainder + spend.cost, spend.cost);
      return false;
    }

    const idempotencyKey = unansweredKey ?? randomUUID();
    const sentences = [
      spend.message,
      remainder !== undefined && t('wallet.spend.remainder', { count: remainder }),
      unansweredKey && t('wallet.spend.retry'),
    ];
    const isConfirmed = await confirm({
      title: spend.title,
      message: sentences.filter(Boolean).join(' '),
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

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import type { Gift, MemberSummary } from '@/services/generated/api';
import { listGifts, sendGift } from '@/services/gifts.service';
import { CODES_LIFTED_BY_PREMIUM, hasErrorCode } from '@/services/request-error';
import { getGiftIllustration } from '@/utils/gift';
import { useMe } from './use-me';
import { useSpendPoints } from './use-spend-points';

export function useGiftCatalog() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: ['gifts'],
    queryFn: ({ signal }) => listGifts(apiClient, signal),
    staleTime: HOUR_MS,
    meta: { isPersisted: true },
  });
}

export function useSendGift() {
  const { t } = useTranslation();
  const { apiClient } = useDependencies();
  const { isPremium } = useMe();
  const { spendPoints, isPending } = useSpendPoints();
  const showToast = useToast();
  const [lockedRecipientId, setLockedRecipientId] = useState<string>();

  /** Asks for confirmation, and resolves to whether the gift was sent. */
  async function confirmAndSend(
    gift: Gift,
    recipient: MemberSummary,
    note: string,
  ): Promise<boolean> {
    const name = recipient.displayName;
    const illustration = getGiftIllustration(gift);
    const isSent = await spendPoints({
      itemId: `gift:${gift.id}:${recipient.id}`,
      cost: gift.pointCost,
      title: t('gifts.confirm.title', { giftName: gift.name, name }),
      illustration,
      confirmLabel: t('gifts.confirm.action'),
      async send(idempotencyKey) {
        try {
          await sendGift(apiClient, {
            idempotencyKey,
            giftId: gift.id,
            recipientId: recipient.id,
            note,
          });
        } catch (error) {
          if (hasErrorCode(error, ...CODES_LIFTED_BY_PREMIUM)) setLockedRecipientId(recipient.id);
          throw error;
        }
      },
    });
    if (isSent) showToast({ message: t('gifts.sent', { name }), illustration });
    return isSent;
  }

  return {
    confirmAndSend,
    isPending,
    /** The recipient for whom a gift was refused by a rule that Premium lifts. */
    lockedRecipientId: isPremium ? undefined : lockedRecipientId,
  };
}

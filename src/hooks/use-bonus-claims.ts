import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsAppCovered } from '@/context/app-cover';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { claimBonuses, walletQueryKey } from '@/services/wallet.service';
import { useMeQuery } from './use-me';
import { useOnForeground } from './use-on-foreground';
import { useReloadOnEvents } from './use-reload-on-events';
import { useValueChange } from './use-value-change';

/** Asks the server for the bonuses that are due, and announces each one. */
export function useClaimBonuses() {
  const { t } = useTranslation();
  const { apiClient } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => claimBonuses(apiClient),
    onSuccess({ awards }) {
      for (const { reason, points } of awards) {
        showToast({ message: t(`wallet.awards.${reason}`, { points }), illustration: 'coin' });
      }
      void queryClient.invalidateQueries({ queryKey: walletQueryKey });
    },
  });
}

/** Claims on foreground and after each saved change to the profile, and keeps the wallet current. */
export function useBonusClaims(): void {
  const isCovered = useIsAppCovered();
  const { mutate } = useClaimBonuses();
  // The toast of a claim made under the app lock would go unseen.
  const claimUnlessCovered = () => !isCovered && mutate();
  useOnForeground(claimUnlessCovered);
  useValueChange(isCovered, claimUnlessCovered);
  useReloadOnEvents(walletQueryKey, 'account.changed');

  // The server's copy of the account: an edit that is still in the outbox earns nothing yet.
  const savedMe = useMeQuery().query.data;
  useValueChange(JSON.stringify([savedMe?.profile, savedMe?.photos]), claimUnlessCovered);
}

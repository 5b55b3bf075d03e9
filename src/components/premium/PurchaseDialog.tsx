import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useRestorePurchases, type usePurchase } from '@/hooks/use-purchase';

const illustrationByStatus = {
  pending: 'hourglass',
  unconfirmed: 'satellite',
  failed: 'warning',
} as const;

/** Explains a purchase that ended without its product, and says what happens to the payment. */
export function PurchaseDialog({ purchase }: { purchase: ReturnType<typeof usePurchase> }) {
  const { t } = useTranslation();
  const restoration = useRestorePurchases();
  const { data: status, reset: close } = purchase;
  if (status !== 'pending' && status !== 'unconfirmed' && status !== 'failed') return null;

  const retryVerification = () =>
    restoration.mutate(undefined, { onSuccess: ({ errors }) => errors.length === 0 && close() });

  return (
    <Dialog
      illustration={illustrationByStatus[status]}
      title={t(`premium.purchase.${status}.title`)}
      message={t(`premium.purchase.${status}.message`)}
      onClose={close}
    >
      {status === 'unconfirmed' && (
        <Button
          label={t('common.retry')}
          isLoading={restoration.isPending}
          onPress={retryVerification}
        />
      )}
      <Button
        label={t('common.close')}
        variant={status === 'unconfirmed' ? 'ghost' : 'primary'}
        onPress={close}
      />
    </Dialog>
  );
}

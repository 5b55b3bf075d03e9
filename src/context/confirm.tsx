import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog, type DialogContent } from '@/components/ui/Dialog';
import { createRequiredContext } from './create-required-context';

interface ConfirmOptions extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** `const isConfirmed = await confirm({ title, message, confirmLabel })` */
const [ConfirmContext, useConfirm] =
  createRequiredContext<(options: ConfirmOptions) => Promise<boolean>>('ConfirmContext');
export { useConfirm };

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<
    (ConfirmOptions & { resolve(isConfirmed: boolean): void })[]
  >([]);
  const [request] = requests;

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => {
        // A double tap asks the same question twice; only the first is shown.
        setRequests((current) => {
          if (!current.some(({ title }) => title === options.title))
            return [...current, { ...options, resolve }];
          resolve(false);
          return current;
        });
      }),
    [],
  );

  function answerRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequests((current) => current.filter((candidate) => candidate !== request));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          illustration={request.illustration}
          onClose={() => answerRequest(false)}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="ghost"
            onPress={() => answerRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

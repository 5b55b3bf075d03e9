import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SECOND_MS } from '@/constants/durations';
import { useToast } from '@/context/toast';
import { useRequestCode } from '@/hooks/use-auth';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useNow } from '@/hooks/use-now';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  /** Skips the countdown, because the current code can no longer work. */
  isCodeUnusable: boolean;
  onSent(): void;
}

export function ResendButton({ email, isCodeUnusable, onSent }: ResendButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestCode = useRequestCode();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const seconds = isCodeUnusable
    ? 0
    : RESEND_DELAY_SECONDS - Math.round((now - sentAt) / SECOND_MS);

  function handleSent() {
    setSentAt(now);
    showToast({ message: t('auth.code.resent') });
    onSent();
  }

  return (
    <Button
      variant="ghost"
      label={seconds > 0 ? t('auth.code.resendCountdown', { seconds }) : t('auth.code.resend')}
      disabled={seconds > 0}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError: showError })}
    />
  );
}

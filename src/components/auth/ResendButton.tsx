import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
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

  if (seconds > 0) {
    return (
      <Text className="py-[15px] text-center text-muted-foreground">
        {t('auth.code.resendCountdown', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="ghost"
      label={t('auth.code.resend')}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError: showError })}
    />
  );
}

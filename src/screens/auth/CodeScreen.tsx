import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/auth/CodeField';
import { ResendButton } from '@/components/auth/ResendButton';
import { StackHeader } from '@/components/containers/Header';
import { Intro } from '@/components/containers/Intro';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useVerifyCode } from '@/hooks/use-auth';
import { limits } from '@/services/generated/constants';
import { hasErrorCode, isRetryable } from '@/services/request-error';
import { formatError } from '@/utils/format-error';

export function CodeScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const error = hasErrorCode(verifyCode.error, 'birth_date_required', 'account_suspended')
    ? null
    : verifyCode.error;
  const isCodeUnusable =
    hasErrorCode(error, 'code_expired', 'code_attempts_exhausted') ||
    (hasErrorCode(error, 'code_incorrect') && error.details.attemptsLeft === 0);

  function submitCode(completeCode: string) {
    const credentials = { email, code: completeCode };
    verifyCode.mutate(credentials, {
      onError(refusal) {
        if (hasErrorCode(refusal, 'birth_date_required'))
          navigation.navigate('BirthDate', credentials);
        if (hasErrorCode(refusal, 'account_suspended'))
          navigation.navigate('Suspended', {
            ...credentials,
            reason: refusal.details.reason ?? 'other',
          });
      },
    });
  }

  function changeCode(newCode: string) {
    if (verifyCode.isPending) return;
    setCode(newCode);
    if (newCode.length === limits.signInCodeLength) submitCode(newCode);
    else verifyCode.reset();
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollBody
        footer={
          <Button
            label={t(isRetryable(error) ? 'common.retry' : 'common.continue')}
            disabled={code.length < limits.signInCodeLength || isCodeUnusable}
            isLoading={verifyCode.isPending}
            onPress={() => submitCode(code)}
          />
        }
      >
        <Intro title={t('auth.code.title')} description={t('auth.code.description', { email })} />
        <CodeField
          code={code}
          hasError={error !== null && !isRetryable(error)}
          onChange={changeCode}
        />
        {error && (
          <FieldError
            message={
              isCodeUnusable && hasErrorCode(error, 'code_incorrect')
                ? t('errors.code_attempts_exhausted')
                : formatError(t, error)
            }
          />
        )}
        <ResendButton email={email} isCodeUnusable={isCodeUnusable} onSent={() => changeCode('')} />
      </ScrollBody>
    </Screen>
  );
}

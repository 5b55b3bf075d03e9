import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Intro } from '@/components/containers/Intro';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useRequestCode } from '@/hooks/use-auth';
import { hasErrorCode, isRetryable } from '@/services/request-error';
import { formatError } from '@/utils/format-error';

export function EmailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const [text, setText] = useState('');
  const { error, isPending } = requestCode;
  const errorMessage = hasErrorCode(error, 'invalid_request')
    ? t('auth.email.invalid')
    : formatError(t, error);

  function submitEmail() {
    if (isPending) return;
    const email = text.trim();
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollBody
        footer={
          <Button
            label={t(isRetryable(error) ? 'common.retry' : 'auth.email.send')}
            isLoading={isPending}
            onPress={submitEmail}
          />
        }
      >
        <Intro title={t('auth.email.title')} description={t('auth.email.description')} />
        <TextField
          label={t('auth.email.label')}
          placeholder={t('auth.email.placeholder')}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            if (error) requestCode.reset();
          }}
          error={error && errorMessage}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          inputMode="email"
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
        <Notice tone="primary" illustration="lock" message={t('auth.email.discretion')} />
      </ScrollBody>
    </Screen>
  );
}

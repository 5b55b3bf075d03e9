import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthDateInputs } from '@/components/auth/BirthDateInputs';
import { Intro } from '@/components/containers/Intro';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { SetupHeader } from '@/components/containers/SetupHeader';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useConfirm } from '@/context/confirm';
import { useVerifyCode } from '@/hooks/use-auth';
import { hasErrorCode } from '@/services/request-error';
import { parseBirthDate, type BirthDateFields, type BirthDateProblem } from '@/utils/birth-date';
import { formatError } from '@/utils/format-error';
import { formatFullDate } from '@/utils/format-time';

export function BirthDateScreen({ route }: StaticScreenProps<{ email: string; code: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const verifyCode = useVerifyCode();
  const [fields, setFields] = useState<BirthDateFields>({ day: '', month: '', year: '' });
  const [problem, setProblem] = useState<BirthDateProblem>();

  async function submitBirthDate() {
    const result = parseBirthDate(fields, new Date());
    if ('problem' in result) return setProblem(result.problem);
    const isConfirmed = await confirm({
      illustration: 'cake',
      title: t('auth.birthDate.confirmTitle', { age: result.age }),
      message: t('auth.birthDate.confirmMessage', { date: formatFullDate(result.date) }),
      confirmLabel: t('auth.birthDate.confirm'),
      cancelLabel: t('auth.birthDate.edit'),
    });
    if (!isConfirmed) return;
    // Welcome leads here only after the terms box is ticked.
    const request = { ...route.params, birthDate: result.isoDate, termsAccepted: true };
    verifyCode.mutate(request, {
      onError(error) {
        if (hasErrorCode(error, 'underage'))
          navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'Underage' }] });
      },
    });
  }

  return (
    <Screen>
      <SetupHeader step={1} />
      <ScrollBody
        footer={
          <Button
            label={t('common.continue')}
            isLoading={verifyCode.isPending}
            onPress={submitBirthDate}
          />
        }
      >
        <Intro title={t('auth.birthDate.title')} description={t('auth.birthDate.description')} />
        <BirthDateInputs
          fields={fields}
          onChange={(newFields) => {
            setFields(newFields);
            setProblem(undefined);
          }}
        />
        {problem && <FieldError message={t(`auth.birthDate.${problem}`)} />}
        {verifyCode.error && <FieldError message={formatError(t, verifyCode.error)} />}
        {hasErrorCode(verifyCode.error, 'code_expired') && (
          <Button variant="ghost" label={t('auth.birthDate.newCode')} onPress={navigation.goBack} />
        )}
      </ScrollBody>
    </Screen>
  );
}

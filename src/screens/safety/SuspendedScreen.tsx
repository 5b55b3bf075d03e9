import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { ViolationCard } from '@/components/safety/ViolationCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { reportReasons } from '@/constants/report-reasons';
import { useAccountDeletion } from '@/hooks/use-account-deletion';
import { hasErrorCode } from '@/services/request-error';
import { formatError } from '@/utils/format-error';

export function SuspendedScreen({
  route,
}: StaticScreenProps<{ email: string; code: string; reason: string }>) {
  const { reason, ...credentials } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestDeletion, isPending, error } = useAccountDeletion(credentials);
  const returnToWelcome = () => navigation.dispatch(StackActions.popToTop());

  const footer = (
    <>
      {error && <FieldError message={formatError(t, error)} className="text-center" />}
      <Button
        label={t('safety.suspended.appeal')}
        onPress={() => navigation.navigate('Legal', { slug: 'contact' })}
      />
      {hasErrorCode(error, 'code_expired') ? (
        <Button
          variant="outline"
          label={t('safety.suspended.newCode')}
          onPress={navigation.goBack}
        />
      ) : (
        <Button
          variant="destructiveOutline"
          label={t('safety.deletion.delete')}
          isLoading={isPending}
          onPress={() => requestDeletion(returnToWelcome)}
        />
      )}
    </>
  );

  return (
    <Screen>
      <StackHeader onBack={returnToWelcome} />
      <ScrollBody footer={footer} className="justify-center gap-0">
        <EmptyState
          illustration="lock"
          title={t('safety.suspended.title')}
          message={t('safety.suspended.message')}
          className="min-h-0 grow-0 px-2 py-0"
        />
        <ViolationCard
          reason={reportReasons.find((candidate) => candidate === reason) ?? 'other'}
        />
        <Button
          variant="ghost"
          size="medium"
          label={t('safety.readRules')}
          onPress={() => navigation.navigate('Legal', { slug: 'terms' })}
        />
      </ScrollBody>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { LegalSections } from '@/components/safety/LegalSections';
import { DocumentSkeleton } from '@/components/skeleton/DocumentSkeleton';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice, NoticeLink } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useAccountDeletion } from '@/hooks/use-account-deletion';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLegalDocument } from '@/hooks/use-legal-document';
import { useMe } from '@/hooks/use-me';
import { formatError } from '@/utils/format-error';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const isOnline = useIsOnline();
  const query = useLegalDocument('delete-account');
  const { requestDeletion, isPending, error } = useAccountDeletion();

  const footer = (
    <>
      <OfflineBanner message={t('safety.deletion.offline')} />
      {error && <FieldError message={formatError(t, error)} className="text-center" />}
      <Button
        variant="destructive"
        label={t('safety.deletion.delete')}
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() => requestDeletion()}
      />
      {me.isSetupComplete && (
        <Button
          variant="ghost"
          size="medium"
          label={t('safety.deletion.downloadFirst')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      )}
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('safety.deletion.title')} />
      {query.data ? (
        <ScrollBody footer={footer}>
          <Notice illustration="warning" message={query.data.summary} />
          {me.isPremium && (
            <Notice
              illustration="crown"
              title={t('safety.deletion.premiumTitle')}
              message={t('safety.deletion.premiumMessage')}
            >
              <NoticeLink
                label={t('safety.deletion.managePremium')}
                onPress={() => navigation.navigate('Premium')}
              />
            </Notice>
          )}
          <LegalSections sections={query.data.sections} />
        </ScrollBody>
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<DocumentSkeleton />} />
        </ScrollBody>
      )}
    </Screen>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBlockMember } from '@/hooks/use-blocks';
import { findCachedMember } from '@/services/member-cache';

/** Follows a submitted report. It offers a block when the member is known and still visible. */
export function ReportReceipt({ memberId, isSent }: { memberId?: string; isSent: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const blockMember = useBlockMember();
  const member = memberId ? findCachedMember(queryClient, memberId) : undefined;

  async function requestBlock() {
    // The screens below this one show the member who is now blocked.
    if (member && (await blockMember(member))) navigation.dispatch(StackActions.popToTop());
  }

  const footer = (
    <>
      {member && (
        <Button
          variant="destructiveOutline"
          icon={Ban}
          label={t('safety.report.block')}
          onPress={requestBlock}
        />
      )}
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <EmptyState
        illustration="shield"
        title={t('safety.report.thanks')}
        message={t(isSent ? 'safety.report.sent' : 'safety.report.queued')}
        className="min-h-0 py-2"
      >
        <Button
          variant="ghost"
          size="medium"
          label={t('safety.report.safetyTips')}
          onPress={() => navigation.navigate('Safety')}
        />
      </EmptyState>
    </ScrollBody>
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { Screen } from '@/components/containers/Screen';
import { LoggedActionRow } from '@/components/moderation/LoggedActionRow';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useActionLog } from '@/hooks/use-moderation';
import { useNow } from '@/hooks/use-now';

export function ModerationLogScreen({ route }: StaticScreenProps<{ memberId?: string }>) {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useActionLog(memberId);
  const now = useNow();
  return (
    <Screen>
      <StackHeader title={t(memberId ? 'moderation.log.memberTitle' : 'moderation.log.title')} />
      {query.data && <OfflineBanner className="mx-4 mb-2" />}
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <LoggedActionRow action={item} now={now} />}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            illustration="magnifier"
            title={t('moderation.log.emptyTitle')}
            message={t('moderation.log.emptyMessage')}
          >
            <Button
              variant="ghost"
              label={t('moderation.backToQueue')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

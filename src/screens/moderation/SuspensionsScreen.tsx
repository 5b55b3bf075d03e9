import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { Screen } from '@/components/containers/Screen';
import { SuspensionRow } from '@/components/moderation/SuspensionRow';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useSuspensions } from '@/hooks/use-moderation';
import { useNow } from '@/hooks/use-now';

export function SuspensionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSuspensions();
  const now = useNow();
  return (
    <Screen>
      <StackHeader title={t('moderation.suspensions.title')} />
      {query.data && <OfflineBanner className="mx-4 mb-2" />}
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => <SuspensionRow suspension={item} now={now} />}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            illustration="dove"
            title={t('moderation.suspensions.emptyTitle')}
            message={t('moderation.suspensions.emptyMessage')}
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

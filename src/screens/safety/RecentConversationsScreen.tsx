import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { Screen } from '@/components/containers/Screen';
import { RecentConversationRow } from '@/components/safety/RecentConversationRow';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useNow } from '@/hooks/use-now';
import { useRecentConversations } from '@/hooks/use-recent-conversations';

export function RecentConversationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecentConversations();
  const now = useNow();
  const explanation = (
    <Notice
      tone="primary"
      illustration="magnifier"
      message={t('safety.recent.explanation')}
      className="mb-2"
    />
  );

  return (
    <Screen>
      <StackHeader title={t('safety.recent.title')} />
      {query.data && <OfflineBanner className="mx-4 mb-2" />}
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ conversationId }) => conversationId}
        renderItem={({ item }) => <RecentConversationRow conversation={item} now={now} />}
        ListHeaderComponent={query.data?.length ? explanation : null}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            illustration="speechBalloon"
            title={t('safety.recent.emptyTitle')}
            message={t('safety.recent.emptyMessage')}
          >
            <Button
              variant="ghost"
              label={t('safety.recent.emptyAction')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

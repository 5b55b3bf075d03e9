import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { Screen } from '@/components/containers/Screen';
import { BlockedMemberRow } from '@/components/profile/BlockedMemberRow';
import { UnsentChangesBanner } from '@/components/profile/UnsentChangesBanner';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useBlockedMembers } from '@/hooks/use-blocks';
import { useNow } from '@/hooks/use-now';

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { query, blockedMembers = [] } = useBlockedMembers();
  const description = (
    <Text className="pb-2 text-muted-foreground">{t('profile.blocked.description')}</Text>
  );
  return (
    <Screen>
      <StackHeader title={t('profile.blocked.title')} />
      {query.data && <UnsentChangesBanner kind="block" className="mx-4 mb-2" />}
      <PagedList
        query={query}
        data={blockedMembers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockedMemberRow member={item} now={now} />}
        ListHeaderComponent={blockedMembers.length > 0 ? description : null}
        skeleton={<RowsSkeleton rowCount={4} />}
        empty={
          <EmptyState
            illustration="dove"
            title={t('profile.blocked.emptyTitle')}
            message={t('profile.blocked.emptyMessage')}
          >
            <Button
              label={t('profile.blocked.safetyTips')}
              variant="tinted"
              onPress={() => navigation.navigate('Safety')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

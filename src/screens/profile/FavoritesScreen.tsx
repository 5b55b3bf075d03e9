import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/chat/ChatButton';
import { StackHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { Screen } from '@/components/containers/Screen';
import { MemberRow } from '@/components/member/MemberRow';
import { UnsentChangesBanner } from '@/components/profile/UnsentChangesBanner';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListEndNote } from '@/components/ui/ListEndNote';
import { useToast } from '@/context/toast';
import { useFavorites, useToggleFavorite } from '@/hooks/use-favorites';
import { useIsOnline } from '@/hooks/use-is-online';
import type { MemberSummary } from '@/services/generated/api';
import { formatLastActive, formatLocation } from '@/utils/format-member';
import { joinDetails } from '@/utils/text';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const toggleFavorite = useToggleFavorite();
  const { query, favorites = [] } = useFavorites();
  const memberIds = favorites.map(({ id }) => id);

  function removeFavorite(member: MemberSummary) {
    toggleFavorite(member);
    showToast({
      message: t('profile.favorites.removed', { name: member.displayName }),
      action: {
        label: t('common.undo'),
        onPress: () => toggleFavorite({ ...member, isFavorite: false }),
      },
    });
  }

  const renderRow = (member: MemberSummary) => (
    <MemberRow
      member={member}
      subtitle={joinDetails(isOnline && formatLastActive(t, member), formatLocation(t, member))}
      onPress={() => navigation.navigate('Profile', { memberId: member.id, memberIds })}
      trailing={
        <>
          <IconButton
            icon={Star}
            label={t('profile.favorites.remove', { name: member.displayName })}
            variant="ghost"
            color="accent"
            isFilled
            haptic="impact"
            onPress={() => removeFavorite(member)}
          />
          <ChatButton member={member} />
        </>
      }
    />
  );

  return (
    <Screen>
      <StackHeader title={t('profile.favorites.title')} />
      {query.data && <UnsentChangesBanner kind="favorite" className="mx-4 mb-2" />}
      <PagedList
        query={query}
        data={favorites}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        skeleton={<RowsSkeleton />}
        end={<ListEndNote>{t('profile.favorites.private')}</ListEndNote>}
        empty={
          <EmptyState
            illustration="star"
            title={t('profile.favorites.emptyTitle')}
            message={t('profile.favorites.emptyMessage')}
          >
            <Button
              label={t('profile.favorites.browse')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { MemberRow } from '@/components/member/MemberRow';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConversations } from '@/hooks/use-conversations';
import { useFavorites } from '@/hooks/use-favorites';
import { formatLastActive, formatLocation } from '@/utils/format-member';
import { joinDetails } from '@/utils/text';

const sources = ['chats', 'favorites'] as const;
type Source = (typeof sources)[number];

interface RecipientPickerProps {
  onSelect(memberId: string): void;
}

/** The whole body of the screen, with its header. */
export function RecipientPicker({ onSelect }: RecipientPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [source, setSource] = useState<Source>('chats');
  const { query: chatsQuery, conversations } = useConversations();
  const { query: favoritesQuery, favorites } = useFavorites();
  const isChats = source === 'chats';

  const empty = (
    <EmptyState
      illustration={isChats ? 'speechBalloon' : 'star'}
      title={t(`gifts.picker.empty.${source}.title`)}
      message={t(`gifts.picker.empty.${source}.message`)}
    >
      <Button
        label={t('gifts.picker.empty.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Discover' }))}
      />
    </EmptyState>
  );

  return (
    <>
      <StackHeader title={t('gifts.picker.title')} />
      <SegmentedControl<Source>
        segments={sources.map((value) => ({ value, label: t(`gifts.picker.${value}`) }))}
        value={source}
        onChange={setSource}
        className="mx-4 mb-2 mt-1"
      />
      <PagedList
        key={source}
        query={isChats ? chatsQuery : favoritesQuery}
        data={isChats ? conversations.flatMap(({ member }) => member ?? []) : favorites}
        keyExtractor={({ id }) => id}
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            subtitle={joinDetails(formatLastActive(t, member), formatLocation(t, member))}
            onPress={() => onSelect(member.id)}
          />
        )}
        skeleton={<RowsSkeleton />}
        empty={empty}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ConversationFilter } from '@/services/generated/api';

const illustrationsByFilter = { all: 'speechBalloon', unread: 'check', favorites: 'star' } as const;

export function ChatsEmptyState({
  filter,
  onShowAll,
}: {
  filter: ConversationFilter;
  onShowAll(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionsByFilter = {
    all: () => navigation.navigate('Tabs', { screen: 'Discover' }),
    unread: onShowAll,
    favorites: () => navigation.navigate('Favorites'),
  };
  return (
    <EmptyState
      illustration={illustrationsByFilter[filter]}
      title={t(`chat.empty.${filter}.title`)}
      message={t(`chat.empty.${filter}.message`)}
    >
      <Button label={t(`chat.empty.${filter}.action`)} onPress={actionsByFilter[filter]} />
    </EmptyState>
  );
}

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useBlockMember } from '@/hooks/use-blocks';
import { useDeleteConversation } from '@/hooks/use-delete-conversation';
import { useToggleFavorite } from '@/hooks/use-favorites';
import { usePendingMessages } from '@/hooks/use-pending-messages';
import type { MemberSummary } from '@/services/generated/api';

interface ConversationMenuProps {
  title: string;
  memberId: string;
  member: MemberSummary | null;
  conversationId: string | undefined;
  onClose(): void;
  /** Called after the chat is deleted or the member is blocked. */
  onRemoved?(): void;
}

export function ConversationMenu(props: ConversationMenuProps) {
  const { title, memberId, member, conversationId, onClose, onRemoved } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleFavorite = useToggleFavorite();
  const blockMember = useBlockMember();
  const deleteConversation = useDeleteConversation();
  const hasMessages = usePendingMessages(memberId).length > 0 || conversationId !== undefined;
  const reportRemoval = (isRemoved: boolean) => isRemoved && onRemoved?.();

  const actions: (SheetAction | null | false)[] = [
    member && {
      label: t('chat.menu.viewProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('Profile', { memberId }),
    },
    member && {
      label: t(member.isFavorite ? 'chat.menu.removeFavorite' : 'chat.menu.addFavorite'),
      icon: member.isFavorite ? StarOff : Star,
      onPress: () => toggleFavorite(member),
    },
    hasMessages && {
      label: t('chat.menu.delete'),
      icon: Trash,
      onPress: () => deleteConversation({ memberId, conversationId }).then(reportRemoval),
    },
    {
      label: t('chat.menu.report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { memberId, conversationId }),
    },
    member && {
      label: t('chat.menu.block'),
      icon: Ban,
      isDestructive: true,
      onPress: () => blockMember(member).then(reportRemoval),
    },
  ];
  return (
    <ActionSheet title={title} actions={actions.filter((action) => !!action)} onClose={onClose} />
  );
}

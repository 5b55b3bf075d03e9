import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useConfirm } from '@/context/confirm';
import { useBlockMember } from '@/hooks/use-blocks';
import { useDeletePost } from '@/hooks/use-feed';
import { useMe } from '@/hooks/use-me';
import type { FeedPost } from '@/services/generated/api';

/** The menu of `post`. Keep it mounted without one: its actions finish after the sheet closes. */
export function PostMenu({ post, onClose }: { post: FeedPost | null; onClose(): void }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const confirm = useConfirm();
  const blockMember = useBlockMember();
  const { mutate: deletePost } = useDeletePost();
  if (!post) return null;

  const { id: postId, author, kind } = post;
  const memberId = author.id;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('feed.deletion.title'),
      message: t(kind === 'photo' ? 'feed.deletion.photoMessage' : 'feed.deletion.message'),
      confirmLabel: t('feed.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletePost(postId);
  }

  if (memberId === me.id) {
    const action = {
      label: t('feed.actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDeletion,
    };
    return <ActionSheet title={t('feed.actions.ownTitle')} actions={[action]} onClose={onClose} />;
  }

  const actions: SheetAction[] = [
    {
      label: t('feed.actions.viewProfile'),
      icon: UserRound,
      onPress: () => navigate('Profile', { memberId }),
    },
    {
      label: t('feed.actions.chat'),
      icon: MessageCircle,
      onPress: () => navigate('Conversation', { memberId }),
    },
    {
      label: t('feed.actions.report'),
      icon: Flag,
      onPress: () => navigate('Report', { memberId, postId }),
    },
    {
      label: t('feed.actions.block'),
      icon: Ban,
      isDestructive: true,
      onPress: () => blockMember(author),
    },
  ];
  return <ActionSheet title={author.displayName} actions={actions} onClose={onClose} />;
}

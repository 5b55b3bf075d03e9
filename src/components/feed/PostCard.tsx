import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import type { FeedPost, PhotoReference } from '@/services/generated/api';
import { formatLocation } from '@/utils/format-member';
import { formatTimeAgo } from '@/utils/format-time';
import { joinDetails } from '@/utils/text';
import { PostFrame } from './PostFrame';

interface PostCardProps {
  post: FeedPost;
  onOpenOptions(post: FeedPost): void;
  onOpenPhoto(photo: PhotoReference): void;
}

function ChatAction({ post: { author, kind } }: { post: FeedPost }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const name = author.displayName;
  const openChat = () => navigate('Conversation', { memberId: author.id });
  return kind === 'joined' ? (
    <Button
      size="small"
      label={t('feed.post.sayHi')}
      aria-label={t('feed.post.sayHiTo', { name })}
      onPress={openChat}
    />
  ) : (
    <IconButton
      variant="ghost"
      color="primary"
      icon={MessageCircle}
      label={t('feed.post.chatWith', { name })}
      onPress={openChat}
    />
  );
}

export const PostCard = memo(function PostCard({
  post,
  onOpenOptions,
  onOpenPhoto,
}: PostCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { author, kind, photo } = post;
  const isOwn = author.id === useMe().id;
  const name = author.displayName;
  const subtitle = joinDetails(
    kind !== 'status' && t(`feed.post.${kind}`),
    formatTimeAgo(t, post.createdAt, now),
    !isOwn && kind !== 'joined' && formatLocation(t, author),
  );

  return (
    <PostFrame
      post={post}
      subtitle={subtitle}
      actions={
        <>
          {!isOwn && <ChatAction post={post} />}
          <IconButton
            variant="ghost"
            icon={Ellipsis}
            label={isOwn ? t('feed.post.ownOptions') : t('feed.post.options', { name })}
            onPress={() => onOpenOptions(post)}
          />
        </>
      }
    >
      {photo && (
        <Touchable
          label={t('feed.post.openPhoto', { name })}
          onPress={() => onOpenPhoto(photo)}
          className="mb-0.5 aspect-[6/5] w-full overflow-hidden rounded-tile"
        >
          <AuthorizedImage
            photo={photo}
            size="full"
            contentPosition={{ top: '15%', left: '50%' }}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      )}
    </PostFrame>
  );
});

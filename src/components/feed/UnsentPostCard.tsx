import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { FeedPost } from '@/services/generated/api';
import { statusDraftChanged } from '@/store/feed.slice';
import type { Refusal } from '@/store/outbox/outbox.slice';
import { formatKeptRefusal } from '@/utils/format-error';
import { PostFrame } from './PostFrame';

interface UnsentPostCardProps {
  post: FeedPost;
  refusal?: Refusal;
  onCompose(): void;
}

/** A status that is still in the outbox. Its id is its outbox entry's `clientId`. */
export function UnsentPostCard({ post, refusal, onCompose }: UnsentPostCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { outbox, store } = useDependencies();
  const confirm = useConfirm();
  const pendingState = useIsOnline() ? 'sending' : 'queued';

  async function discardPost() {
    const isConfirmed = await confirm({
      title: t('feed.deletion.title'),
      confirmLabel: t('feed.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) outbox.discard(post.id);
  }

  function editPost() {
    const { draft } = store.getState().feed;
    store.dispatch(statusDraftChanged([post.text, draft].filter(Boolean).join('\n')));
    outbox.discard(post.id);
    onCompose();
  }

  return (
    <PostFrame
      post={post}
      subtitle={t(`feed.post.${refusal ? 'refused' : pendingState}`)}
      actions={
        <IconButton
          variant="ghost"
          icon={Trash}
          label={t('feed.actions.delete')}
          onPress={discardPost}
        />
      }
    >
      {refusal && (
        <>
          <FieldError message={formatKeptRefusal(t, refusal, now)} />
          <View className="flex-row gap-2 py-1">
            <Button size="small" label={t('feed.post.edit')} onPress={editPost} />
            {refusal.code !== 'text_not_allowed' && (
              <Button
                size="small"
                variant="outline"
                label={t('common.retry')}
                onPress={() => outbox.retry(post.id)}
              />
            )}
          </View>
        </>
      )}
    </PostFrame>
  );
}

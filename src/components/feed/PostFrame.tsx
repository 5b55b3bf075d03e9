import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { NameAndAge } from '@/components/member/NameAndAge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/use-me';
import type { FeedPost } from '@/services/generated/api';
import { formatNameAndAge } from '@/utils/format-member';

interface PostFrameProps extends PropsWithChildren {
  post: FeedPost;
  subtitle: string;
  /** Buttons at the end of the author's line. */
  actions: ReactNode;
}

/** A post's card, with its author and text. Children follow the text. */
export function PostFrame({ post: { author, text }, subtitle, actions, children }: PostFrameProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOwn = author.id === useMe().id;
  const title = isOwn ? t('feed.you') : formatNameAndAge(t, author);
  return (
    <Card role="article" className="mb-3 gap-2 px-3.5 py-3">
      <View className="-mr-2 flex-row items-center">
        <Touchable
          label={`${title}, ${subtitle}`}
          onPress={() =>
            isOwn ? navigate('ProfilePreview') : navigate('Profile', { memberId: author.id })
          }
          className="min-h-11 flex-1 flex-row items-center gap-2.5 pr-1"
        >
          <Avatar member={{ id: author.id, photo: author.photo }} size={40} />
          <View className="flex-1 gap-0.5">
            {isOwn ? (
              <Text variant="label">{title}</Text>
            ) : (
              <NameAndAge member={author} variant="label" />
            )}
            <Text variant="small" numberOfLines={2} className="text-muted-foreground">
              {subtitle}
            </Text>
          </View>
        </Touchable>
        {actions}
      </View>
      {text !== null && <Text className="pb-0.5">{text}</Text>}
      {children}
    </Card>
  );
}

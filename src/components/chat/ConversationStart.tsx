import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { MemberSummary } from '@/services/generated/api';

/** What a conversation shows before its first message. */
export function ConversationStart({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center px-8 py-4">
      <View>
        <Avatar member={{ id: member.id, photo: member.photo }} size={120} />
        <View className="absolute -bottom-1 -right-2 rounded-full border-4 border-background bg-primary-tint p-1.5">
          <Illustration name="wavingHand" size={30} />
        </View>
      </View>
      <Text role="heading" variant="heading" className="mt-5 max-w-full text-center">
        {t('chat.conversation.startTitle', { name: member.displayName })}
      </Text>
      <Text className="mt-2 text-center text-muted-foreground">
        {t('chat.conversation.startMessage')}
      </Text>
    </View>
  );
}

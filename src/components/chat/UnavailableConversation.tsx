import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useScrollBottomPadding } from '@/hooks/use-insets';
import { useMe } from '@/hooks/use-me';
import { usePendingMessages } from '@/hooks/use-pending-messages';
import { buildMessageRows } from '@/utils/message-rows';
import { MessageItem } from './MessageItem';

/** Looks the same for a block, a suspension and an unknown member. Own unsent messages stay visible. */
export function UnavailableConversation({ memberId }: { memberId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useScrollBottomPadding();
  const rows = buildMessageRows(useMe().id, [], usePendingMessages(memberId), null);

  return (
    <>
      <StackHeader />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
        <EmptyState
          illustration="dove"
          title={t('chat.conversation.unavailableTitle')}
          message={t('chat.conversation.unavailableMessage')}
          className="min-h-0 py-2"
        >
          <Button
            label={t('chat.conversation.backToChats')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true })}
          />
        </EmptyState>
        <View className="px-4">
          {rows.map(({ key, ...row }) => (
            <MessageItem
              key={key}
              {...row}
              startsDay={false}
              memberName=""
              isPhotoBlurred={false}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

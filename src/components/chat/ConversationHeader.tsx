import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ConversationDetail } from '@/services/generated/api';
import { formatLastActive, formatLocation } from '@/utils/format-member';
import { joinDetails } from '@/utils/text';
import { ChatAvatar } from './ChatAvatar';
import { ConversationMenu } from './ConversationMenu';

interface ConversationHeaderProps {
  memberId: string;
  detail: ConversationDetail;
}

export function ConversationHeader({ memberId, detail }: ConversationHeaderProps) {
  const { member, conversation } = detail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = member?.displayName ?? t('chat.deletedUser');
  const subtitle =
    member && joinDetails(isOnline && formatLastActive(t, member), formatLocation(t, member));

  return (
    <StackHeader>
      <Touchable
        label={member ? t('chat.conversation.openProfile', { name }) : name}
        disabled={!member}
        onPress={() => navigation.navigate('Profile', { memberId })}
        className="min-h-11 flex-1 flex-row items-center gap-2.5"
      >
        <ChatAvatar member={member} size={40} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          {subtitle ? (
            <Text variant="small" numberOfLines={1} className="text-muted-foreground">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => {
          Keyboard.dismiss();
          setIsMenuOpen(true);
        }}
      />
      {isMenuOpen && (
        <ConversationMenu
          title={name}
          memberId={memberId}
          member={member}
          conversationId={conversation?.id}
          onClose={() => setIsMenuOpen(false)}
          onRemoved={() => navigation.navigate('Tabs', undefined, { pop: true })}
        />
      )}
    </StackHeader>
  );
}

import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { MemberSummary } from '@/services/generated/api';

export function ChatButton({ member }: { member: Pick<MemberSummary, 'id' | 'displayName'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.chatWith', { name: member.displayName })}
      onPress={() => navigation.navigate('Conversation', { memberId: member.id })}
    />
  );
}

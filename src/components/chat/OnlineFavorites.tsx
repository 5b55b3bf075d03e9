import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOnlineFavorites } from '@/hooks/use-conversations';
import { useIsOnline } from '@/hooks/use-is-online';

export function OnlineFavorites() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useOnlineFavorites();
  if (!useIsOnline() || members.length === 0) return null;

  return (
    <ScrollView
      horizontal
      aria-label={t('chat.onlineFavorites')}
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-1.5 px-3"
    >
      {members.map((member) => (
        <Touchable
          key={member.id}
          label={t('chat.chatWith', { name: member.displayName })}
          onPress={() => navigation.navigate('Conversation', { memberId: member.id })}
          className="w-[68px] items-center gap-1"
        >
          <Avatar member={member} size={60} />
          <Text variant="small" numberOfLines={1} className="max-w-full">
            {member.displayName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

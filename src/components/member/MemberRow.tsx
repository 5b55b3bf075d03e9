import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MemberSummary } from '@/services/generated/api';
import { formatNameAndAge } from '@/utils/format-member';
import { Avatar } from './Avatar';
import { NameAndAge } from './NameAndAge';

interface MemberRowProps {
  member: MemberSummary;
  subtitle: string;
  onPress(): void;
  /** Badges and buttons at the end of the row. */
  trailing?: ReactNode;
}

export function MemberRow({ member, subtitle, onPress, trailing }: MemberRowProps) {
  const { t } = useTranslation();
  const title = formatNameAndAge(t, member);
  return (
    <View className="flex-row items-center gap-2 py-[7px]">
      <Touchable
        label={`${title}, ${subtitle}`}
        onPress={onPress}
        className="min-h-11 flex-1 flex-row items-center gap-3"
      >
        <Avatar member={member} />
        <View className="flex-1 gap-0.5">
          <NameAndAge member={member} variant="label" />
          <Text variant="caption" numberOfLines={2} className="text-muted-foreground">
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

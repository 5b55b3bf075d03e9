import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/Text';
import type { MemberSummary } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';

interface NameAndAgeProps extends TextProps {
  member: Pick<MemberSummary, 'displayName' | 'age'>;
}

/** "Rafael, 28" on one line. A long name is shortened, with its comma; the age always stays. */
export function NameAndAge({ member, className, ...props }: NameAndAgeProps) {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row">
      <Text numberOfLines={1} className={mergeClasses('shrink', className)} {...props}>
        <NativeText>{member.displayName}</NativeText>
        {t('common.member.nameSeparator')}
      </Text>
      <Text className={mergeClasses('shrink-0', className)} {...props}>
        {t('common.member.ageAfterName', { age: member.age })}
      </Text>
    </View>
  );
}

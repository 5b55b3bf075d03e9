import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

export function GoBackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

export function HeaderRow({ children }: PropsWithChildren) {
  return <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">{children}</View>;
}

/** The header of a tab's screen. Children follow the title. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <HeaderRow>
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1 text-accent">
        {title}
      </Text>
      {children}
    </HeaderRow>
  );
}

/** The header of a pushed screen. Children follow the title, or take its space when there is none. */
export function StackHeader({
  title,
  onBack,
  children,
}: PropsWithChildren<{ title?: string; onBack?: () => void }>) {
  return (
    <HeaderRow>
      <GoBackButton onPress={onBack} />
      {title && (
        <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 text-accent">
          {title}
        </Text>
      )}
      {children}
    </HeaderRow>
  );
}

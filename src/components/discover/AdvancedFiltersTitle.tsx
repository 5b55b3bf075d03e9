import Crown from 'lucide-react-native/icons/crown';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function AdvancedFiltersTitle({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Crown} size={18} color="premium" />
      <Text role="heading" variant="label" className="flex-1 text-premium">
        {t('discover.filters.advanced')}
      </Text>
      {children}
    </View>
  );
}

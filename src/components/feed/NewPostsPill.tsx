import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { floatingShadow } from '@/constants/palette';

/** Floats over the list, so that the list does not move when it appears. */
export function NewPostsPill({ isLoading, onPress }: { isLoading: boolean; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-x-0 top-12 items-center" pointerEvents="box-none">
      <View className="rounded-full" style={{ boxShadow: floatingShadow }}>
        <Button
          size="small"
          icon={ArrowUp}
          label={t('feed.newPosts')}
          isLoading={isLoading}
          onPress={onPress}
        />
      </View>
    </View>
  );
}

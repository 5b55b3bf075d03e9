import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import type { ProfilePaging } from '@/hooks/use-profile-swipe';

/** The buttons that do what a swipe across the profile does. */
export function ProfilePager({ hasPrevious, hasNext, onStep }: ProfilePaging) {
  const { t } = useTranslation();
  if (!hasPrevious && !hasNext) return null;
  return (
    <View className="-mr-1 flex-row rounded-full bg-card">
      <IconButton
        icon={ChevronLeft}
        label={t('profile.detail.previous')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('profile.detail.next')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

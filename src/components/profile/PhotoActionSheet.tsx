import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Expand from 'lucide-react-native/icons/expand';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';

interface PhotoActionSheetProps {
  index: number;
  photoCount: number;
  canMove: boolean;
  onMove(toIndex: number): void;
  onView(): void;
  onRemove(): void;
  onClose(): void;
}

export function PhotoActionSheet({
  index,
  photoCount,
  canMove,
  onMove,
  onView,
  onRemove,
  onClose,
}: PhotoActionSheetProps) {
  const { t } = useTranslation();
  const moves = [
    { label: t('profile.photos.makeMain'), icon: Star, toIndex: 0, isOffered: index > 0 },
    {
      label: t('profile.photos.moveEarlier'),
      icon: ArrowLeft,
      toIndex: index - 1,
      isOffered: index > 1,
    },
    {
      label: t('profile.photos.moveLater'),
      icon: ArrowRight,
      toIndex: index + 1,
      isOffered: index < photoCount - 1,
    },
  ];
  const actions: SheetAction[] = [
    { label: t('profile.photos.view'), icon: Expand, onPress: onView },
    ...moves
      .filter(({ isOffered }) => canMove && isOffered)
      .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => onMove(toIndex) })),
    { label: t('profile.photos.remove'), icon: Trash, isDestructive: true, onPress: onRemove },
  ];
  return (
    <ActionSheet
      title={t('profile.photos.numbered', { number: index + 1 })}
      actions={actions}
      onClose={onClose}
    />
  );
}

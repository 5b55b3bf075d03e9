import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/palette';
import { useTheme } from '@/context/theme';

export function Spinner({
  color = 'primary',
  className,
}: {
  color?: ColorName;
  className?: string;
}) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      color={useTheme().colors[color]}
      aria-label={t('common.loading')}
      className={className}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/constants/palette';
import { useTheme } from '@/context/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'foreground', isFilled }: IconProps) {
  const value = useTheme().colors[color];
  return (
    <Glyph
      size={size}
      color={value}
      fill={isFilled ? value : 'none'}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}

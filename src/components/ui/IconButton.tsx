import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/constants/palette';
import { mergeClasses } from '@/utils/class-names';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  card: { container: 'bg-card', color: 'foreground' },
  primary: { container: 'bg-primary', color: 'primary-foreground' },
  ghost: { container: '', color: 'muted-foreground' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: keyof typeof variants;
  color?: ColorName;
  isFilled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  variant = 'card',
  color,
  isFilled,
  badgeCount = 0,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      className={mergeClasses(
        'size-11 items-center justify-center rounded-full',
        variants[variant].container,
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color ?? variants[variant].color} isFilled={isFilled} />
      <CountBadge count={badgeCount} className="absolute -right-0.5 -top-0.5" />
    </Touchable>
  );
}

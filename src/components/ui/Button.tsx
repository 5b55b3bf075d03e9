import type { LucideIcon } from 'lucide-react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: {
    container: 'bg-primary',
    text: 'text-primary-foreground',
    color: 'primary-foreground',
  },
  secondary: { container: 'bg-card', text: 'text-foreground', color: 'foreground' },
  tinted: { container: 'bg-primary-tint', text: 'text-primary', color: 'primary' },
  outline: { container: 'border border-border', text: 'text-foreground', color: 'foreground' },
  ghost: { container: '', text: 'text-primary', color: 'primary' },
  premium: { container: '', text: 'text-premium', color: 'premium' },
  destructive: { container: 'bg-destructive', text: 'text-background', color: 'background' },
  destructiveOutline: {
    container: 'border border-border',
    text: 'text-destructive',
    color: 'destructive',
  },
} as const;

const sizes = {
  large: { container: 'min-h-[52px] px-6', text: 'text-label', iconSize: 20, hitSlop: 0 },
  medium: { container: 'min-h-11 px-4', text: 'text-label', iconSize: 18, hitSlop: 0 },
  small: { container: 'min-h-9 gap-1.5 px-3.5', text: 'text-caption', iconSize: 15, hitSlop: 4 },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { container, text, color } = variants[variant];
  return (
    <Touchable
      label={label}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      hitSlop={sizes[size].hitSlop}
      haptic={variant === 'primary' ? 'impact' : undefined}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-full py-1.5',
        container,
        sizes[size].container,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={sizes[size].iconSize} color={color} />
      )}
      <Text variant="label" className={mergeClasses('shrink text-center', sizes[size].text, text)}>
        {label}
      </Text>
    </Touchable>
  );
}

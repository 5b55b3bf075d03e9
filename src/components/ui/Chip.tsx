import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  plain: { container: 'bg-card', text: 'text-foreground', color: 'foreground' },
  selected: {
    container: 'bg-primary',
    text: 'text-primary-foreground',
    color: 'primary-foreground',
  },
  tinted: { container: 'bg-primary-tint', text: 'font-semibold text-primary', color: 'primary' },
  premium: { container: 'bg-premium-tint', text: 'text-premium', color: 'premium' },
} as const;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** A control when it has `onPress`, else a plain label. */
export function Chip({
  label,
  variant = 'plain',
  icon,
  trailingIcon,
  className,
  ...props
}: ChipProps) {
  const { container, text, color } = variants[variant];
  const classes = mergeClasses(
    'min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full px-3.5',
    container,
    props.disabled && 'opacity-50',
    className,
  );
  const content = (
    <>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text
        variant="caption"
        numberOfLines={1}
        className={mergeClasses('shrink font-medium', text)}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
    </>
  );
  if (!props.onPress) return <View className={classes}>{content}</View>;
  return (
    <Touchable label={label} haptic="selection" hitSlop={4} className={classes} {...props}>
      {content}
    </Touchable>
  );
}

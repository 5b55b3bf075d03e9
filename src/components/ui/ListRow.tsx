import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon?: LucideIcon;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

/** A menu row. Group rows in `<Card className="py-2">`. */
export function ListRow({
  icon,
  description,
  value,
  isDestructive,
  hasChevron = true,
  className,
  ...props
}: ListRowProps) {
  return (
    <Touchable
      accessibilityHint={value ?? description}
      className={mergeClasses('min-h-[46px] flex-row items-center gap-3.5 py-1.5', className)}
      {...props}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'destructive' : 'primary'} />}
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          className={mergeClasses('font-medium', isDestructive && 'text-destructive')}
        >
          {props.label}
        </Text>
        {description && (
          <Text variant="caption" className="text-muted-foreground">
            {description}
          </Text>
        )}
      </View>
      {value && (
        <Text numberOfLines={1} className="max-w-[45%] text-[14px] text-muted-foreground">
          {value}
        </Text>
      )}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted-foreground" />}
    </Touchable>
  );
}

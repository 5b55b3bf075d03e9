import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface SelectableCardProps extends TouchableProps {
  isSelected: boolean;
}

/** One choice of several, with free content. */
export function SelectableCard({ isSelected, className, ...props }: SelectableCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      className={mergeClasses(
        'rounded-card border-2 px-3.5 py-3',
        isSelected ? 'border-primary bg-primary-tint' : 'border-transparent bg-card',
        className,
      )}
      {...props}
    />
  );
}

export function RadioCard({
  description,
  ...props
}: Omit<SelectableCardProps, 'children'> & { description?: string }) {
  return (
    <SelectableCard
      accessibilityHint={description}
      {...props}
      className={mergeClasses('flex-row items-center gap-3', props.className)}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label">{props.label}</Text>
        {description && (
          <Text
            variant="caption"
            className={props.isSelected ? 'text-foreground/80' : 'text-muted-foreground'}
          >
            {description}
          </Text>
        )}
      </View>
      <Icon
        icon={props.isSelected ? CircleCheck : Circle}
        size={22}
        color={props.isSelected ? 'primary' : 'border'}
      />
    </SelectableCard>
  );
}

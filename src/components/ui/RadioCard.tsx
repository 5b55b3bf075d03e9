import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { SelectableCard, type SelectableCardProps } from './SelectableCard';
import { Text } from './Text';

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

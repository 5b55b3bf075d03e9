import { mergeClasses } from '@/utils/class-names';
import { Touchable, type TouchableProps } from './Touchable';

export interface SelectableCardProps extends TouchableProps {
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

import { Chip } from './Chip';
import { ChipScroller } from './ChipScroller';

interface RadioChipsProps<Value extends string> {
  options: readonly Value[];
  getLabel(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

/** A line of chips of which exactly one is selected, such as the filters of a list. */
export function RadioChips<Value extends string>({
  options,
  getLabel,
  value,
  onChange,
}: RadioChipsProps<Value>) {
  return (
    <ChipScroller role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          variant={option === value ? 'selected' : 'plain'}
          label={getLabel(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipScroller>
  );
}

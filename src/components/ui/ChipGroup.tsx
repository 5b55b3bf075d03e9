import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';

interface ChipGroupProps<Value extends string> {
  options: readonly Value[];
  getLabel(value: Value): string;
  selected: readonly Value[];
  onChange(selected: Value[]): void;
  /** At 1 a press replaces the selection; above it, the unselected chips disable at the limit. */
  maxCount?: number;
  children?: ReactNode;
}

export function ChipGroup<Value extends string>({
  options,
  getLabel,
  selected,
  onChange,
  maxCount = Infinity,
  children,
}: ChipGroupProps<Value>) {
  function toggleOption(value: Value) {
    if (selected.includes(value)) onChange(selected.filter((candidate) => candidate !== value));
    else onChange(maxCount === 1 ? [value] : [...selected, value]);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map((value) => {
        const isSelected = selected.includes(value);
        return (
          <Chip
            key={value}
            role="checkbox"
            aria-checked={isSelected}
            label={getLabel(value)}
            variant={isSelected ? 'selected' : 'plain'}
            disabled={!isSelected && maxCount > 1 && selected.length >= maxCount}
            onPress={() => toggleOption(value)}
          />
        );
      })}
      {children}
    </View>
  );
}

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import type { BirthDateFields } from '@/utils/birth-date';
import { extractDigits } from '@/utils/text';

const parts = [
  { name: 'day', digitCount: 2, autoComplete: 'birthdate-day', className: 'flex-[2]' },
  { name: 'month', digitCount: 2, autoComplete: 'birthdate-month', className: 'flex-[2]' },
  { name: 'year', digitCount: 4, autoComplete: 'birthdate-year', className: 'flex-[3]' },
] as const;

export function BirthDateInputs({
  fields,
  onChange,
}: {
  fields: BirthDateFields;
  onChange(fields: BirthDateFields): void;
}) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <View className="flex-row gap-2">
      {parts.map(({ name, digitCount, autoComplete, className }, index) => (
        <TextField
          key={name}
          ref={(input) => void (inputs.current[index] = input)}
          label={t(`auth.birthDate.${name}`)}
          placeholder={t(`auth.birthDate.${name}Placeholder`)}
          value={fields[name]}
          onChangeText={(text) => {
            const digits = extractDigits(text).slice(0, digitCount);
            onChange({ ...fields, [name]: digits });
            if (digits.length === digitCount) inputs.current[index + 1]?.focus();
          }}
          autoFocus={index === 0}
          autoComplete={autoComplete}
          inputMode="numeric"
          className={className}
          inputClassName="text-center"
        />
      ))}
    </View>
  );
}

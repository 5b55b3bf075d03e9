import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { limits } from '@/services/generated/constants';
import { mergeClasses } from '@/utils/class-names';
import { extractDigits } from '@/utils/text';

// iOS offers no paste menu on a view whose opacity is under 0.01.
const HIDDEN_INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One box per digit over a single input, so that autofill and paste deliver the whole code. */
export function CodeField({ code, hasError, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const length = limits.signInCodeLength;
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              'h-16 flex-1 items-center justify-center rounded-tile border-[1.5px] border-transparent bg-card',
              index === code.length && 'border-primary',
              hasError && 'border-destructive',
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) => {
          // Input after a complete code starts a new one.
          const digits = extractDigits(text);
          const newDigits =
            code.length === length && digits.length > length ? digits.slice(length) : digits;
          onChange(newDigits.slice(0, length));
        }}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        className="text-transparent outline-none"
        style={[StyleSheet.absoluteFill, { opacity: HIDDEN_INPUT_OPACITY }]}
      />
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/context/theme';
import { mergeClasses } from '@/utils/class-names';
import { countCodePoints } from '@/utils/text';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter in code points. Longer text is flagged, never cut. */
  lengthLimit?: number;
  icon?: LucideIcon;
  trailing?: ReactNode;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  lengthLimit,
  icon,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(props.value);
  const isTooLong = lengthLimit !== undefined && length > lengthLimit;

  return (
    <View className={mergeClasses('gap-2', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        className={mergeClasses(
          'rounded-[26px] border-[1.5px] border-transparent bg-card px-4',
          props.multiline ? 'rounded-card' : 'flex-row items-center gap-2.5',
          isFocused && 'border-primary',
          (Boolean(error) || isTooLong) && 'border-destructive',
        )}
      >
        {icon && <Icon icon={icon} size={18} color="muted-foreground" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors['muted-foreground']}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={mergeClasses(
            'min-h-[49px] min-w-0 py-3 font-normal text-[15px] text-foreground outline-none',
            props.multiline ? 'min-h-24' : 'flex-1',
            inputClassName,
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {lengthLimit !== undefined && (
          <Text
            variant="small"
            className={mergeClasses(
              props.multiline ? 'self-end pb-3' : 'py-3',
              isTooLong ? 'text-destructive' : 'text-muted-foreground',
            )}
          >
            {t('common.characterCount', { length, maxLength: lengthLimit })}
          </Text>
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint && (
        <Text variant="caption" className="text-muted-foreground">
          {hint}
        </Text>
      )}
    </View>
  );
}

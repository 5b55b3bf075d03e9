import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import type { ProfileForm } from '@/hooks/use-profile-form';
import { limits } from '@/services/generated/constants';

export function NameField({
  form,
  ...props
}: { form: ProfileForm } & Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('profile.form.name')}
      hint={t('profile.form.nameHint')}
      value={form.values.displayName}
      error={form.errors.displayName}
      lengthLimit={limits.displayNameMaxLength}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(displayName) => form.update({ displayName })}
      {...props}
    />
  );
}

import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';

interface InviteCodeFieldProps {
  value: string;
  error?: string;
  onChange(value: string): void;
}

/** A link that opens the field, since most members have no code. */
export function InviteCodeField({ value, error, onChange }: InviteCodeFieldProps) {
  const { t } = useTranslation();
  const [wasEmptyAtMount] = useState(value === '');
  const [isOpen, setIsOpen] = useState(!wasEmptyAtMount);
  if (!isOpen) {
    return (
      <Button
        variant="ghost"
        size="medium"
        icon={Ticket}
        label={t('setup.invite.open')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <TextField
      label={t('setup.invite.label')}
      hint={t('setup.invite.hint')}
      value={value}
      error={error}
      onChangeText={onChange}
      autoFocus={wasEmptyAtMount}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

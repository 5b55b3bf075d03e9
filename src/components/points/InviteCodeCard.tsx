import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/context/toast';
import { useErrorToast } from '@/hooks/use-error-toast';
import type { InviteStatus } from '@/services/generated/api';
import { formatInviteCode } from '@/utils/format-points';

export function InviteCodeCard({ invite }: { invite: InviteStatus }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const code = formatInviteCode(invite.code);

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showToast({ message: t('wallet.invite.copied'), illustration: 'check' });
  }

  return (
    <Card className="items-center gap-1">
      <Text variant="caption" className="font-medium text-muted-foreground">
        {t('wallet.invite.codeTitle')}
      </Text>
      <Text
        testID="invite-code"
        selectable
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="tracking-[2px]"
      >
        {code}
      </Text>
      <Text variant="caption" className="text-center text-muted-foreground">
        {t('wallet.invite.accepted', { count: invite.acceptedCount })}
      </Text>
      <Button
        variant="tinted"
        size="small"
        icon={Copy}
        label={t('wallet.invite.copy')}
        onPress={() => copyCode().catch(showError)}
        className="mt-2"
      />
    </Card>
  );
}

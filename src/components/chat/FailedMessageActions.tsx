import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/context/dependencies';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { CODES_LIFTED_BY_PREMIUM } from '@/services/request-error';
import type { Refusal } from '@/store/outbox/outbox.slice';
import { formatKeptRefusal } from '@/utils/format-error';

/** Says why a message was refused, and offers the ways forward. */
export function FailedMessageActions({
  clientId,
  refusal,
}: {
  clientId: string;
  refusal: Refusal;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const navigation = useNavigation();
  const { outbox } = useDependencies();
  const offersPremium = !useMe().isPremium && CODES_LIFTED_BY_PREMIUM.includes(refusal.code);

  return (
    <View className="max-w-full items-end gap-2 pb-1">
      <Text role="alert" variant="caption" className="max-w-72 text-right text-muted-foreground">
        {formatKeptRefusal(t, refusal, now)}
      </Text>
      <View className="max-w-full flex-row flex-wrap justify-end gap-2">
        <Button
          size="small"
          variant="secondary"
          label={t('chat.message.discard')}
          onPress={() => outbox.discard(clientId)}
        />
        <Button
          size="small"
          variant="tinted"
          label={t('common.retry')}
          onPress={() => outbox.retry(clientId)}
        />
        {offersPremium && (
          <Button
            size="small"
            variant="premium"
            className="bg-premium-tint"
            label={t('chat.message.getPremium')}
            onPress={() => navigation.navigate('Premium')}
          />
        )}
      </View>
    </View>
  );
}

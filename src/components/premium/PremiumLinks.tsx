import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useRestorePurchases } from '@/hooks/use-purchase';

function TextLink(props: Omit<TouchableProps, 'children'>) {
  return (
    <Touchable className="min-h-11 min-w-11 items-center justify-center px-2" {...props}>
      <Text variant="small" className="text-muted-foreground underline">
        {props.label}
      </Text>
    </Touchable>
  );
}

export function PremiumLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restoration = useRestorePurchases();
  return (
    <View className="-my-2 flex-row flex-wrap justify-center">
      <TextLink
        label={t(restoration.isPending ? 'premium.links.restoring' : 'premium.links.restore')}
        disabled={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      <TextLink
        role="link"
        label={t('premium.links.terms')}
        onPress={() => navigation.navigate('Legal', { slug: 'terms' })}
      />
      <TextLink
        role="link"
        label={t('premium.links.privacy')}
        onPress={() => navigation.navigate('Legal', { slug: 'privacy' })}
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function UnderageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollBody footer={<Button label={t('auth.underage.leave')} onPress={navigation.goBack} />}>
        <EmptyState
          illustration="shield"
          title={t('auth.underage.title')}
          message={t('auth.underage.message')}
        />
      </ScrollBody>
    </Screen>
  );
}

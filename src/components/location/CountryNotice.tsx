import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeLink } from '@/components/ui/Notice';
import type { City } from '@/services/generated/api';

/** Warns about a city in a criminalizing country. For any other it says nothing, never "safe". */
export function CountryNotice({ city }: { city: City }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!city.isCriminalizing) return null;
  return (
    <Notice
      illustration="warning"
      title={t('location.country.title', { country: city.country })}
      message={t('location.country.message')}
    >
      <NoticeLink
        label={t('location.country.safetyTips')}
        onPress={() => navigation.navigate('Safety')}
      />
    </Notice>
  );
}

import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/use-me';
import { limits } from '@/services/generated/constants';

const SUGGESTED_PHOTO_COUNT = 3;

/** Suggests the ways to more profile views that the member has not used yet. */
export function VisibilityTips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location, photos, profile } = useMe();
  const isLocationOff = location?.mode === 'off';
  const needsPhotos = photos.length < SUGGESTED_PHOTO_COUNT;
  const needsBio = profile.bio === '' || profile.tags.length < limits.profileBonusTagCount;
  // In a country where the server turned his location off, the app never urges turning it on.
  const needsLocation = isLocationOff && !location.protectedCountryCode;

  const tips = [
    { name: 'location', icon: MapPin, screen: 'Privacy', isRelevant: needsLocation },
    { name: 'photos', icon: ImagePlus, screen: 'EditProfile', isRelevant: needsPhotos },
    { name: 'bio', icon: PenLine, screen: 'EditProfile', isRelevant: needsBio },
    { name: 'boost', icon: Zap, screen: 'Promote', isRelevant: !isLocationOff },
  ] as const;
  const relevantTips = tips.filter((tip) => tip.isRelevant);
  if (relevantTips.length === 0) return null;

  return (
    <Section title={t('viewers.tips.title')}>
      <Card className="py-2">
        {relevantTips.map(({ name, icon, screen }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`viewers.tips.${name}.title`)}
            description={t(`viewers.tips.${name}.description`, { minutes: limits.boostMinutes })}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Section>
  );
}

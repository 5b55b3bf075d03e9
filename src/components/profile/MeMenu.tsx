import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFavorites } from '@/hooks/use-favorites';
import { useMe } from '@/hooks/use-me';
import { limits } from '@/services/generated/constants';
import { formatListCount } from '@/utils/format-list-count';

export function MeMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, location } = useMe();
  const { query, favorites } = useFavorites();
  return (
    <Card className="py-2">
      {role === 'moderator' && (
        <ListRow
          icon={Gavel}
          label={t('profile.me.moderation')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      <ListRow
        icon={Star}
        label={t('profile.favorites.title')}
        value={formatListCount(t, favorites, query.hasNextPage)}
        onPress={() => navigation.navigate('Favorites')}
      />
      <ListRow
        icon={Gift}
        label={t('profile.me.giftShop')}
        onPress={() => navigation.navigate('GiftShop')}
      />
      <ListRow
        icon={UserRoundPlus}
        label={t('profile.me.invite')}
        value={t('profile.me.inviteBonus', { points: limits.inviteBonusPoints })}
        onPress={() => navigation.navigate('Invite')}
      />
      <ListRow
        icon={MapPin}
        label={t('profile.me.location')}
        value={t(`location.modes.${location?.mode ?? 'off'}.shortTitle`)}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={ShieldCheck}
        label={t('profile.me.safety')}
        onPress={() => navigation.navigate('Safety')}
      />
    </Card>
  );
}

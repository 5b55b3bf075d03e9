import { useIsFocused, useNavigation } from '@react-navigation/native';
import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/containers/Header';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { PointsPill } from '@/components/points/PointsPill';
import { ViewersSkeleton } from '@/components/skeleton/ViewersSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { ViewerList } from '@/components/viewers/ViewerList';
import { useMe } from '@/hooks/use-me';
import { useViewerOverview } from '@/hooks/use-viewers';

export function ViewersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showInViewers } = useMe().privacy;
  const { query, overview, isOpen } = useViewerOverview(useIsFocused());

  return (
    <Screen>
      <TabHeader title={t('viewers.title')}>
        <IconButton
          icon={HatGlasses}
          variant={showInViewers ? 'card' : 'primary'}
          label={t(showInViewers ? 'viewers.privacyShortcut' : 'viewers.hiddenVisits')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <PointsPill />
      </TabHeader>
      {overview ? (
        <ViewerList overview={overview} isOpen={isOpen} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<ViewersSkeleton />} />
        </ScrollBody>
      )}
    </Screen>
  );
}

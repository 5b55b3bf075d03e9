import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { PhotoQueue } from '@/components/moderation/PhotoQueue';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useQueueCounts } from '@/hooks/use-moderation';
import { joinDetails } from '@/utils/text';

type QueueName = 'reports' | 'photos';

export function ModerationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useQueueCounts();
  const [queueName, setQueueName] = useState<QueueName>('reports');

  const createSegment = (value: QueueName, count?: number) => ({
    value,
    label: joinDetails(t(`moderation.queues.${value}`), count?.toString()),
  });

  return (
    <Screen>
      <StackHeader title={t('moderation.title')}>
        <IconButton
          icon={Ban}
          label={t('moderation.suspensions.title')}
          onPress={() => navigation.navigate('Suspensions')}
        />
        <IconButton
          icon={ScrollText}
          label={t('moderation.log.title')}
          className="-ml-1"
          onPress={() => navigation.navigate('ModerationLog', {})}
        />
      </StackHeader>
      <SegmentedControl<QueueName>
        segments={[
          createSegment('reports', counts?.reportCount),
          createSegment('photos', counts?.photoCount),
        ]}
        value={queueName}
        onChange={setQueueName}
        className="mx-4 mb-3"
      />
      {queueName === 'reports' ? (
        <ReportQueue onShowPhotos={() => setQueueName('photos')} />
      ) : (
        <PhotoQueue onShowReports={() => setQueueName('reports')} />
      )}
    </Screen>
  );
}

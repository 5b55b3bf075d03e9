import Download from 'lucide-react-native/icons/download';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { useDataDownload } from '@/hooks/use-data-download';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatError } from '@/utils/format-error';

const contents = [
  { name: 'profile', icon: UserRound },
  { name: 'photos', icon: Image },
  { name: 'messages', icon: MessageCircle },
  { name: 'activity', icon: Star },
] as const;

export function DownloadDataScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { saveArchive, progress, isPending, isReady, error } = useDataDownload();

  function getButtonLabel() {
    if (progress) {
      const { loadedPhotoCount, photoCount } = progress;
      return t('safety.download.progress', { position: loadedPhotoCount + 1, photoCount });
    }
    if (isPending) return t('safety.download.preparing');
    if (isReady) return t('safety.download.saveAgain');
    return t(error ? 'common.retry' : 'safety.download.start');
  }

  const footer = (
    <>
      {!isReady && <OfflineBanner message={t('safety.download.offline')} />}
      {error && <FieldError message={formatError(t, error)} className="text-center" />}
      <Button
        icon={Download}
        label={getButtonLabel()}
        isLoading={isPending}
        disabled={!isOnline && !isReady}
        onPress={saveArchive}
      />
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('safety.download.title')} />
      <ScrollBody footer={footer}>
        <EmptyState
          illustration={isReady ? 'check' : 'magnifier'}
          title={t(isReady ? 'safety.download.ready' : 'safety.download.heading')}
          message={t('safety.download.message')}
          className="min-h-0 -mb-4 grow-0 pb-0 pt-2"
        />
        <Card className="gap-3.5">
          {contents.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3.5">
              <Icon icon={icon} color="primary" />
              <Text className="flex-1 text-[14px]">{t(`safety.download.contents.${name}`)}</Text>
            </View>
          ))}
        </Card>
        <Notice
          illustration="lock"
          title={t('safety.download.cautionTitle')}
          message={t('safety.download.cautionMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}

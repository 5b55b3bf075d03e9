import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/components/ui/Notice';

interface StoreFallbackProps {
  query: UseQueryResult<unknown[]>;
  skeleton: ReactNode;
}

/** Replaces the prices while they load, cannot load, or the store offers none. */
export function StoreFallback({ query, skeleton }: StoreFallbackProps) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <Notice
        icon={Store}
        title={t('premium.store.unavailable.title')}
        message={t('premium.store.unavailable.message')}
      />
    );
  }
  if (query.isPaused) return <Notice icon={WifiOff} message={t('premium.store.offline')} />;
  if (query.isFetching) return skeleton;
  return (
    <Notice icon={CloudOff} message={t('premium.store.loadFailed')}>
      <NoticeButton label={t('common.retry')} onPress={() => query.refetch()} />
    </Notice>
  );
}

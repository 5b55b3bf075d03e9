import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { PointEntryRow } from '@/components/points/PointEntryRow';
import { WalletHeader } from '@/components/points/WalletHeader';
import { PointHistorySkeleton, WalletSkeleton } from '@/components/skeleton/WalletSkeleton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/use-now';
import { usePointHistory, useWallet } from '@/hooks/use-wallet';
import { walletQueryKey } from '@/services/wallet.service';

export function WalletScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const now = useNow();
  const walletQuery = useWallet();
  const historyQuery = usePointHistory();

  return (
    <Screen>
      <StackHeader title={t('wallet.title')} />
      {walletQuery.data ? (
        <PagedList
          query={historyQuery}
          data={historyQuery.data?.pages.flatMap((page) => page.entries)}
          renderItem={({ item }) => <PointEntryRow entry={item} now={now} />}
          keyExtractor={(entry) => entry.id}
          onRefresh={() =>
            queryClient.invalidateQueries({ queryKey: walletQueryKey }, { throwOnError: true })
          }
          ListHeaderComponent={<WalletHeader wallet={walletQuery.data} />}
          skeleton={<PointHistorySkeleton />}
          empty={<Text className="text-muted-foreground">{t('wallet.history.empty')}</Text>}
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={walletQuery} skeleton={<WalletSkeleton />} />
        </ScrollBody>
      )}
    </Screen>
  );
}

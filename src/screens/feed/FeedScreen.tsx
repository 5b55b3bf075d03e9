import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { Screen } from '@/components/containers/Screen';
import { FeedHeader } from '@/components/feed/FeedHeader';
import { EmptyFeed, FeedEnd } from '@/components/feed/FeedStates';
import { NewPostsPill } from '@/components/feed/NewPostsPill';
import { PostCard } from '@/components/feed/PostCard';
import { PostMenu } from '@/components/feed/PostMenu';
import { RadiusPicker } from '@/components/feed/RadiusPicker';
import { StatusComposer } from '@/components/feed/StatusComposer';
import { UnsentPostCard } from '@/components/feed/UnsentPostCard';
import { HouseAd } from '@/components/premium/HouseAd';
import { PhotoViewer } from '@/components/profile/PhotoViewer';
import { FeedSkeleton } from '@/components/skeleton/FeedSkeleton';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useFeed, useHasNewPosts } from '@/hooks/use-feed';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { FeedPost, PhotoReference } from '@/services/generated/api';
import { feedRadiusChanged } from '@/store/feed.slice';
import type { FeedItem } from '@/utils/feed-items';

export function FeedScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const radiusKm = useAppSelector((state) => state.feed.radiusKm);
  const { query, items, reloadFeed } = useFeed(radiusKm);
  const hasNewPosts = useHasNewPosts(radiusKm, query.data?.pages[0]?.loadedAt);
  const [isComposing, setIsComposing] = useState(false);
  const [menuPost, setMenuPost] = useState<FeedPost | null>(null);
  const [openPhoto, setOpenPhoto] = useState<PhotoReference | null>(null);
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);

  const openComposer = () => setIsComposing(true);

  function changeRadius(nextRadiusKm: number) {
    listRef.current?.scrollToOffset({ offset: 0 });
    dispatch(feedRadiusChanged(nextRadiusKm));
  }

  function showNewPosts() {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
    reloadFeed().catch(showError);
  }

  function renderItem({ item }: { item: FeedItem }) {
    switch (item.type) {
      case 'post':
        return <PostCard post={item.post} onOpenOptions={setMenuPost} onOpenPhoto={setOpenPhoto} />;
      case 'unsent':
        return <UnsentPostCard post={item.post} refusal={item.refusal} onCompose={openComposer} />;
      case 'ad':
        return <HouseAd index={item.adIndex} className="mb-3" />;
    }
  }

  return (
    <Screen>
      <TabHeader title={t('feed.title')}>
        <RadiusPicker radiusKm={radiusKm} onChange={changeRadius} />
      </TabHeader>
      <View className="flex-1">
        <PagedList
          ref={listRef}
          query={query}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => (item.type === 'post' ? item.post.kind : item.type)}
          onRefresh={reloadFeed}
          ListHeaderComponent={<FeedHeader onCompose={openComposer} />}
          skeleton={<FeedSkeleton />}
          empty={
            <EmptyFeed radiusKm={radiusKm} onChangeRadius={changeRadius} onCompose={openComposer} />
          }
          end={query.data ? <FeedEnd radiusKm={radiusKm} onChangeRadius={changeRadius} /> : null}
        />
        {hasNewPosts && <NewPostsPill isLoading={query.isRefetching} onPress={showNewPosts} />}
      </View>
      {isComposing && <StatusComposer onClose={() => setIsComposing(false)} />}
      <PostMenu post={menuPost} onClose={() => setMenuPost(null)} />
      {openPhoto && <PhotoViewer photos={[openPhoto]} onClose={() => setOpenPhoto(null)} />}
    </Screen>
  );
}

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { floatingShadow } from '@/constants/palette';
import type { Messages } from '@/hooks/use-messages';
import type { MessageRow } from '@/utils/message-rows';
import { MessageItem } from './MessageItem';

/** Within this distance of the end, the list follows new messages. */
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

interface MessageListProps {
  /** Oldest first. */
  rows: MessageRow[];
  memberName: string;
  isPhotoBlurred: boolean;
  paging: Pick<Messages, 'isLoadingOlder' | 'hasOlderFailed' | 'loadOlder'>;
}

/** The list is inverted, so older pages and the keyboard leave the scroll position unchanged. */
export function MessageList({ rows, memberName, isPhotoBlurred, paging }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const newestFirst = useMemo(() => [...rows].reverse(), [rows]);
  const receivedRows = useMemo(() => newestFirst.filter((row) => !row.isOwn), [newestFirst]);
  const [keyWhenScrolled, setKeyWhenScrolled] = useState<string | null>(null);
  const newestReceivedKey = receivedRows[0]?.key ?? '';
  const newCount = Math.max(
    0,
    receivedRows.findIndex(({ key }) => key === keyWhenScrolled),
  );

  const sendingKey = newestFirst.find(({ state }) => state === 'sending')?.key;
  useEffect(() => {
    if (sendingKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingKey]);

  function renderOlderState() {
    if (paging.isLoadingOlder) return <Spinner className="py-4" />;
    if (!paging.hasOlderFailed) return null;
    return (
      <Button
        variant="ghost"
        label={t('chat.conversation.loadEarlier')}
        onPress={paging.loadOlder}
      />
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={newestFirst}
        renderItem={({ item: { key, ...row } }) => (
          <MessageItem {...row} memberName={memberName} isPhotoBlurred={isPhotoBlurred} />
        )}
        initialNumToRender={20}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onEndReached={paging.hasOlderFailed ? undefined : paging.loadOlder}
        onEndReachedThreshold={1}
        ListFooterComponent={renderOlderState()}
        onScroll={({ nativeEvent }) => {
          const isScrolled = nativeEvent.contentOffset.y > FOLLOW_DISTANCE;
          setKeyWhenScrolled((key) => (isScrolled ? (key ?? newestReceivedKey) : null));
        }}
        scrollEventThrottle={100}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 6 }}
      />
      {keyWhenScrolled !== null && (
        <IconButton
          icon={ArrowDown}
          label={t('chat.conversation.scrollToLatest')}
          badgeCount={newCount}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          className="absolute bottom-2 right-4 bg-overlay"
          style={{ boxShadow: floatingShadow }}
        />
      )}
    </View>
  );
}

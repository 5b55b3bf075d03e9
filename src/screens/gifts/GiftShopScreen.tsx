import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { GiftForm, type GiftDraft } from '@/components/gifts/GiftForm';
import { RecipientPicker } from '@/components/gifts/RecipientPicker';
import { PointsPill } from '@/components/points/PointsPill';
import { useConfirm } from '@/context/confirm';

export function GiftShopScreen({ route }: StaticScreenProps<{ recipientId: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const initialRecipientId = route.params?.recipientId;
  const [draft, setDraft] = useState<GiftDraft>({ recipientId: initialRecipientId, note: '' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isSent = useRef(false);
  const updateDraft = (changes: Partial<GiftDraft>) => setDraft({ ...draft, ...changes });

  const confirmDiscard = () =>
    confirm({
      title: t('gifts.discard.title'),
      message: t('gifts.discard.message'),
      confirmLabel: t('gifts.discard.action'),
      cancelLabel: t('gifts.discard.cancel'),
    });

  // Going back closes the picker first, and asks before it discards a note.
  usePreventRemove(isPickerOpen || draft.note.trim() !== '', async ({ data }) => {
    if (isPickerOpen && data.action.type !== 'POP_TO') setIsPickerOpen(false);
    else if (isSent.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function showConversation(memberId: string) {
    isSent.current = true;
    const previousRouteName = navigation.getState()?.routes.at(-2)?.name;
    if (previousRouteName === 'Conversation' && memberId === initialRecipientId)
      navigation.goBack();
    else navigation.dispatch(StackActions.replace('Conversation', { memberId }));
  }

  function selectRecipient(recipientId: string) {
    updateDraft({ recipientId });
    setIsPickerOpen(false);
  }

  if (isPickerOpen) {
    return (
      <Screen>
        <RecipientPicker onSelect={selectRecipient} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('gifts.title')}>
        <PointsPill />
      </StackHeader>
      <GiftForm
        draft={draft}
        onChange={updateDraft}
        onPickRecipient={() => setIsPickerOpen(true)}
        onSent={showConversation}
      />
    </Screen>
  );
}

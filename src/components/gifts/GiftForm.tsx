import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice, NoticeButton } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { TextField } from '@/components/ui/TextField';
import { useGiftCatalog, useSendGift } from '@/hooks/use-gifts';
import { useMemberProfile } from '@/hooks/use-member-profile';
import type { Gift } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { countCodePoints } from '@/utils/text';
import { GiftGrid, GiftShopSkeleton } from './GiftGrid';
import { RecipientCard } from './RecipientCard';

export interface GiftDraft {
  recipientId?: string;
  gift?: Gift;
  note: string;
}

interface GiftFormProps {
  draft: GiftDraft;
  onChange(changes: Partial<GiftDraft>): void;
  onPickRecipient(): void;
  onSent(recipientId: string): void;
}

export function GiftForm({ draft, onChange, onPickRecipient, onSent }: GiftFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useGiftCatalog();
  const { confirmAndSend, isPending, lockedRecipientId } = useSendGift();
  const { gift, note } = draft;
  const { summary: recipient, isUnavailable } = useMemberProfile(draft.recipientId);
  const limit = limits.giftNoteMaxLength;
  const isNoteTooLong = countCodePoints(note) > limit;

  async function submitGift() {
    if (!recipient) return onPickRecipient();
    if (gift && (await confirmAndSend(gift, recipient, note))) onSent(recipient.id);
  }

  if (!catalog.data?.length) {
    return (
      <ScrollBody>
        {catalog.data ? (
          <EmptyState
            illustration="gift"
            title={t('gifts.catalog.empty.title')}
            message={t('gifts.catalog.empty.message')}
          />
        ) : (
          <QueryFallback query={catalog} skeleton={<GiftShopSkeleton />} />
        )}
      </ScrollBody>
    );
  }

  const footer = (
    <>
      <TextField
        label={t('gifts.note.label')}
        isLabelHidden
        placeholder={t('gifts.note.placeholder')}
        value={note}
        onChangeText={(text) => onChange({ note: text })}
        lengthLimit={limit}
        error={isNoteTooLong ? t('gifts.note.tooLong', { limit }) : null}
        returnKeyType="done"
      />
      <Button
        label={gift ? t('gifts.send', { cost: gift.pointCost }) : t('gifts.pickGift')}
        disabled={!gift || isNoteTooLong}
        isLoading={isPending}
        onPress={submitGift}
      />
    </>
  );

  return (
    <ScrollBody footer={footer} className="gap-3">
      <OfflineBanner message={t('gifts.offline')} />
      <RecipientCard
        recipient={recipient}
        isUnavailable={isUnavailable}
        onPress={onPickRecipient}
      />
      {recipient && recipient.id === lockedRecipientId && (
        <Notice illustration="crown" message={t('gifts.lock.message')}>
          <NoticeButton
            label={t('gifts.lock.action')}
            onPress={() => navigation.navigate('Premium')}
          />
        </Notice>
      )}
      <GiftGrid
        gifts={catalog.data}
        selectedGift={gift}
        onSelect={(selected) => onChange({ gift: selected })}
      />
    </ScrollBody>
  );
}

import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Gift from 'lucide-react-native/icons/gift';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useDependencies } from '@/context/dependencies';
import { useTheme } from '@/context/theme';
import { usePhotoMessage } from '@/hooks/use-photo-message';
import { useAppSelector } from '@/hooks/use-store';
import type { MemberSummary } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { draftChanged } from '@/store/chat.slice';
import { countCodePoints } from '@/utils/text';
import { PhotoPreviewSheet } from './PhotoPreviewSheet';

export function Composer({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, outbox } = useDependencies();
  const { colors, scheme } = useTheme();
  const recipientId = member.id;
  const photoMessage = usePhotoMessage(recipientId);
  const draft = useAppSelector((state) => state.chat.drafts[recipientId] ?? '');
  const setDraft = (text: string) => store.dispatch(draftChanged({ memberId: recipientId, text }));
  const length = countCodePoints(draft);
  const excessLength = length - limits.messageMaxLength;

  function sendDraft() {
    // Read from the store, so that a double tap finds the draft already cleared.
    const body = store.getState().chat.drafts[recipientId]?.trim();
    if (!body) return;
    outbox.enqueue('message', { recipientId, kind: 'text', body });
    setDraft('');
  }

  return (
    <>
      {excessLength > 0 && (
        <FieldError message={t('chat.composer.tooLong', { count: excessLength })} />
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={ImageIcon}
          label={t('chat.composer.addPhoto')}
          onPress={() => {
            Keyboard.dismiss();
            void photoMessage.pick();
          }}
        />
        {draft === '' && (
          <IconButton
            icon={Gift}
            label={t('chat.composer.sendGift')}
            onPress={() => navigation.navigate('GiftShop', { recipientId })}
          />
        )}
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors['muted-foreground']}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] bg-card px-4 py-3 font-normal text-[15px] text-foreground outline-none"
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          haptic="impact"
          label={t('chat.composer.send')}
          disabled={length === 0 || excessLength > 0}
          onPress={sendDraft}
        />
      </View>
      {photoMessage.photo && (
        <PhotoPreviewSheet
          photo={photoMessage.photo}
          recipientName={member.displayName}
          onSend={photoMessage.send}
          onClose={photoMessage.cancel}
        />
      )}
    </>
  );
}

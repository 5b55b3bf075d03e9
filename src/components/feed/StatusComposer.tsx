import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDependencies } from '@/context/dependencies';
import { useMe } from '@/hooks/use-me';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { limits } from '@/services/generated/constants';
import { statusDraftChanged } from '@/store/feed.slice';
import { countCodePoints } from '@/utils/text';

/** Reads the draft itself, because a sheet's children receive their props one frame late. */
function DraftField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.feed.draft);
  const mode = useMe().location?.mode ?? 'off';
  const maxLength = limits.statusMaxLength;
  return (
    <TextField
      autoFocus
      multiline
      isLabelHidden
      label={t('feed.composer.label')}
      placeholder={t('feed.composer.placeholder')}
      value={draft}
      onChangeText={(text) => dispatch(statusDraftChanged(text))}
      lengthLimit={maxLength}
      error={countCodePoints(draft) > maxLength ? t('feed.composer.tooLong', { maxLength }) : null}
      hint={t(`feed.composer.audience.${mode}`, { days: limits.postRetentionDays })}
    />
  );
}

/** Closing it keeps the draft. */
export function StatusComposer({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { outbox, store } = useDependencies();
  const isValid = useAppSelector(({ feed }) => {
    const length = countCodePoints(feed.draft);
    return length > 0 && length <= limits.statusMaxLength;
  });

  function closeComposer() {
    Keyboard.dismiss();
    onClose();
  }

  function submitDraft() {
    // The store is read directly, so that a double tap finds the draft already empty.
    const text = store.getState().feed.draft.trim();
    if (text) outbox.enqueue('post', { text });
    store.dispatch(statusDraftChanged(''));
    closeComposer();
  }

  return (
    <Sheet
      title={t('feed.composer.title')}
      onClose={closeComposer}
      footer={
        <Button label={t('feed.composer.submit')} disabled={!isValid} onPress={submitDraft} />
      }
    >
      <DraftField />
    </Sheet>
  );
}

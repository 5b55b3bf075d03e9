import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { AboutFields } from '@/components/profile/AboutFields';
import { DetailFields } from '@/components/profile/DetailFields';
import { NameField } from '@/components/profile/NameField';
import { PhotoEditor } from '@/components/profile/PhotoEditor';
import { UnsentChangesBanner } from '@/components/profile/UnsentChangesBanner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/context/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/hooks/use-me';
import { useProfileForm } from '@/hooks/use-profile-form';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const hasHiddenPhoto = useMe().photos.some(({ state }) => state === 'hidden');
  const form = useProfileForm();
  const [isSaved, setIsSaved] = useState(false);
  useDiscardGuard(
    form.hasChanges,
    {
      title: t('profile.edit.discardTitle'),
      message: t('profile.edit.discardMessage'),
    },
    form.discardDraft,
  );

  // Leaves after a render, when the guard has seen that no change is left.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveProfile() {
    if (!(await form.save())) return;
    if (form.hasChanges && isOnline) showToast({ message: t('profile.edit.saved') });
    setIsSaved(true);
  }

  // The field with the error may have scrolled out of view.
  const footerError = form.errors.displayName
    ? t('profile.edit.checkName')
    : form.errors.bio && t('profile.edit.checkBio');
  const footer = (
    <>
      <FieldError message={footerError} className="text-center" />
      <Button
        label={t(form.hasChanges ? 'common.save' : 'common.done')}
        isLoading={form.isSaving}
        onPress={saveProfile}
      />
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('profile.edit.title')}>
        <Chip
          label={t('profile.edit.preview')}
          icon={Eye}
          onPress={() => navigation.navigate('ProfilePreview', { draft: form.values })}
        />
      </StackHeader>
      <ScrollBody footer={footer} className="gap-6">
        <View className="gap-2.5">
          <UnsentChangesBanner kind="profile" />
          <PhotoEditor />
          <Text variant="caption" className="text-muted-foreground">
            {t('profile.photos.hint')}
          </Text>
          {hasHiddenPhoto && <Notice icon={EyeOff} message={t('profile.photos.hiddenNotice')} />}
        </View>
        <NameField form={form} />
        <AboutFields form={form} />
        <View className="gap-1 pt-2">
          <Text role="heading" variant="heading" className="text-accent">
            {t('profile.edit.optionalTitle')}
          </Text>
          <Text variant="caption" className="text-muted-foreground">
            {t('profile.edit.optionalDescription')}
          </Text>
        </View>
        <DetailFields form={form} />
      </ScrollBody>
    </Screen>
  );
}

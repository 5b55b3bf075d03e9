import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { ProfileForm } from '@/hooks/use-profile-form';
import { catalog, limits } from '@/services/generated/constants';
import { ChipPicker } from './ChipPicker';

const FIRST_INTEREST_INDEX = catalog.tags.indexOf('coffee');

const SUGGESTED_TAGS = ['coffee', 'travel', 'gym', 'film', 'cooking', 'hiking', 'dogs'] as const;

/** Bio, looking for and tags. */
export function AboutFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <View className="gap-6">
      <TextField
        multiline
        label={t('profile.form.bio')}
        placeholder={t('profile.form.bioPlaceholder')}
        value={form.values.bio}
        error={form.errors.bio}
        lengthLimit={limits.bioMaxLength}
        onChangeText={(bio) => form.update({ bio })}
      />
      <Section title={t('profile.form.lookingFor')}>
        <ChipGroup
          options={catalog.lookingFor}
          getLabel={(value) => t(`catalog.lookingFor.${value}`)}
          selected={form.values.lookingFor}
          onChange={(lookingFor) => form.update({ lookingFor })}
        />
      </Section>
      <ChipPicker
        title={t('profile.form.tags')}
        moreLabel={t('profile.form.allTags')}
        suggestions={SUGGESTED_TAGS}
        groups={[
          {
            title: t('profile.form.community'),
            options: catalog.tags.slice(0, FIRST_INTEREST_INDEX),
          },
          { title: t('profile.form.interests'), options: catalog.tags.slice(FIRST_INTEREST_INDEX) },
        ]}
        getLabel={(tag) => t(`catalog.tags.${tag}`)}
        selected={form.values.tags}
        maxCount={limits.tagMaxCount}
        onChange={(tags) => form.update({ tags })}
      />
    </View>
  );
}

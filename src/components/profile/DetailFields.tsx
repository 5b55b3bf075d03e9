import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Slider } from '@/components/ui/Slider';
import type { ProfileForm } from '@/hooks/use-profile-form';
import { catalog, limits } from '@/services/generated/constants';
import { formatHeight } from '@/utils/format-member';
import { ChipPicker } from './ChipPicker';

const INITIAL_HEIGHT_CM = 178;
const SUGGESTED_LANGUAGES = ['en', 'es', 'pt', 'fr'] as const;

function HeightField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const title = t('profile.form.height');
  const { heightCm } = form.values;
  if (heightCm === null) {
    return (
      <Section title={title}>
        <Chip
          label={t('profile.form.addHeight')}
          variant="tinted"
          icon={Plus}
          className="self-start"
          onPress={() => form.update({ heightCm: INITIAL_HEIGHT_CM })}
        />
      </Section>
    );
  }
  const clearButton = (
    <Button
      label={t('profile.form.clear')}
      variant="secondary"
      size="small"
      onPress={() => form.update({ heightCm: null })}
    />
  );
  return (
    <Section
      title={title}
      detail={formatHeight(t, heightCm)}
      trailing={clearButton}
      className="gap-0"
    >
      <Slider
        label={title}
        valueText={formatHeight(t, heightCm)}
        minimum={limits.heightMinCm}
        maximum={limits.heightMaxCm}
        value={heightCm}
        onChange={(value) => form.update({ heightCm: value })}
      />
    </Section>
  );
}

interface OptionalChoiceProps<Value> {
  title: string;
  options: readonly Value[];
  getLabel(value: Value): string;
  value: Value | null;
  onChange(value: Value | null): void;
}

/** One choice or none: pressing the selected chip clears it. */
function OptionalChoice<Value extends string>({
  title,
  value,
  onChange,
  ...props
}: OptionalChoiceProps<Value>) {
  return (
    <Section title={title}>
      <ChipGroup
        {...props}
        maxCount={1}
        selected={value ? [value] : []}
        onChange={([selected]) => onChange(selected ?? null)}
      />
    </Section>
  );
}

/** The optional fields: height, body type, position, relationship and languages. */
export function DetailFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <View className="gap-6">
      <HeightField form={form} />
      <OptionalChoice
        title={t('profile.form.bodyType')}
        options={catalog.bodyTypes}
        getLabel={(value) => t(`catalog.bodyTypes.${value}`)}
        value={form.values.bodyType}
        onChange={(bodyType) => form.update({ bodyType })}
      />
      <OptionalChoice
        title={t('profile.form.position')}
        options={catalog.positions}
        getLabel={(value) => t(`catalog.positions.${value}`)}
        value={form.values.position}
        onChange={(position) => form.update({ position })}
      />
      <OptionalChoice
        title={t('profile.form.relationship')}
        options={catalog.relationships}
        getLabel={(value) => t(`catalog.relationships.${value}`)}
        value={form.values.relationship}
        onChange={(relationship) => form.update({ relationship })}
      />
      <ChipPicker
        title={t('profile.form.languages')}
        moreLabel={t('profile.form.allLanguages')}
        suggestions={SUGGESTED_LANGUAGES}
        groups={[{ options: catalog.languages }]}
        getLabel={(language) => t(`catalog.languages.${language}`)}
        selected={form.values.languages}
        maxCount={limits.languageMaxCount}
        onChange={(languages) => form.update({ languages })}
      />
    </View>
  );
}

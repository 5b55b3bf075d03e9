import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ChipPickerProps<Value extends string> {
  title: string;
  /** The label of the chip that opens the full list. */
  moreLabel: string;
  /** Shown in the form, beside the selected values. */
  suggestions: readonly Value[];
  groups: { title?: string; options: readonly Value[] }[];
  getLabel(value: Value): string;
  selected: Value[];
  maxCount: number;
  onChange(selected: Value[]): void;
}

/** Chooses from a long catalog: a few chips in the form, and all of them in a sheet. */
export function ChipPicker<Value extends string>({
  title,
  moreLabel,
  suggestions,
  groups,
  ...selection
}: ChipPickerProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { selected, maxCount } = selection;
  const countLabel = t('profile.form.selectedCount', { count: selected.length, maxCount });
  const options = [...selected.filter((value) => !suggestions.includes(value)), ...suggestions];

  return (
    <Section title={title} detail={countLabel}>
      <ChipGroup options={options} {...selection}>
        <Chip label={moreLabel} variant="tinted" icon={Plus} onPress={() => setIsOpen(true)} />
      </ChipGroup>
      {isOpen && (
        <Sheet
          title={title}
          headerAction={<Text className="text-muted-foreground">{countLabel}</Text>}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          {groups.map((group, index) => {
            const chips = <ChipGroup key={index} options={group.options} {...selection} />;
            return group.title ? (
              <Section key={index} title={group.title}>
                {chips}
              </Section>
            ) : (
              chips
            );
          })}
        </Sheet>
      )}
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { RangeSlider } from '@/components/ui/Slider';

type OpenRange = [number | undefined, number | undefined];

interface RangeFilterProps {
  title: string;
  /** The chosen range in words; undefined when it is not set. */
  summary: string | undefined;
  minimum: number;
  maximum: number;
  /** An end that rests at its limit is undefined, and filters nothing. */
  range: OpenRange;
  onChange(range: OpenRange): void;
}

export function RangeFilter({
  title,
  summary,
  minimum,
  maximum,
  range,
  onChange,
}: RangeFilterProps) {
  const { t } = useTranslation();
  return (
    <Section title={title} detail={summary ?? t('discover.filters.any')} className="gap-0">
      <RangeSlider
        label={title}
        minimum={minimum}
        maximum={maximum}
        value={[range[0] ?? minimum, range[1] ?? maximum]}
        onChange={([low, high]) =>
          onChange([low > minimum ? low : undefined, high < maximum ? high : undefined])
        }
      />
    </Section>
  );
}

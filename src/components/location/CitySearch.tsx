import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { City } from '@/services/generated/api';
import { CityResults } from './CityResults';

const TYPING_DELAY_MS = 150;

interface CitySearchProps {
  /** Names the field; "Search any city" by default. */
  label?: string;
  recentCities?: City[];
  onSelect(city: City): void;
  onBack?(): void;
}

/** The whole body of a city search screen, with its header. */
export function CitySearch({ label, recentCities = [], onSelect, onBack }: CitySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const fieldLabel = label ?? t('location.search.label');

  const clearButton = (
    <IconButton
      icon={X}
      variant="ghost"
      label={t('location.search.clear')}
      className="-mr-3"
      onPress={() => setText('')}
    />
  );
  return (
    <>
      <StackHeader onBack={onBack}>
        <TextField
          label={fieldLabel}
          placeholder={fieldLabel}
          isLabelHidden
          icon={Search}
          value={text}
          onChangeText={setText}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          className="flex-1"
          inputClassName="min-h-11 py-2"
          trailing={text !== '' && clearButton}
        />
      </StackHeader>
      <ScrollBody>
        {searchText === '' && recentCities.length > 0 && (
          <Section title={t('location.search.recent')}>
            <View className="flex-row flex-wrap gap-2">
              {recentCities.map((city) => (
                <Chip
                  key={city.id}
                  icon={History}
                  label={city.name}
                  onPress={() => onSelect(city)}
                />
              ))}
            </View>
          </Section>
        )}
        <CityResults text={searchText} onSelect={onSelect} />
      </ScrollBody>
    </>
  );
}

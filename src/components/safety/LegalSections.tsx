import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/context/toast';
import type { LegalSection } from '@/services/generated/api';

export function LegalSections({ sections }: { sections: LegalSection[] }) {
  const { t } = useTranslation();
  const showToast = useToast();

  function openLink(url: string) {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('safety.legal.linkFailed'), tone: 'error' }),
    );
  }

  return sections.map(({ heading, paragraphs, items, link }) => (
    <Section key={heading} title={heading} className="mt-2 gap-2">
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {items?.map((item) => (
        <View key={item} className="flex-row gap-3">
          <View className="ml-1 mt-2 size-1.5 rounded-full bg-primary" />
          <Text selectable className="flex-1">
            {item}
          </Text>
        </View>
      ))}
      {link && (
        <Button
          role="link"
          variant="tinted"
          size="medium"
          icon={ExternalLink}
          label={link.label}
          className="max-w-full self-start"
          onPress={() => openLink(link.url)}
        />
      )}
    </Section>
  ));
}

import { useNavigation } from '@react-navigation/native';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const documents = [
  { slug: 'contact', icon: Mail },
  { slug: 'terms', icon: FileText },
  { slug: 'privacy', icon: FileLock },
  { slug: 'child-safety', icon: ShieldAlert },
  { slug: 'credits', icon: Heart },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Section title={t('settings.sections.about')}>
      <Card className="py-2">
        {documents.map(({ slug, icon }) => (
          <ListRow
            key={slug}
            icon={icon}
            label={t(`settings.legal.${slug}`)}
            onPress={() => navigate('Legal', { slug })}
          />
        ))}
      </Card>
    </Section>
  );
}

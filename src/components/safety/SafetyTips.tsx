import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const tips = [
  { name: 'identity', illustration: 'lock' },
  { name: 'meeting', illustration: 'coffee' },
  { name: 'money', illustration: 'coin' },
  { name: 'blackmail', illustration: 'shield' },
  { name: 'travel', illustration: 'globe' },
] as const;

export function SafetyTips() {
  const { t } = useTranslation();
  return (
    <Section title={t('safety.tipsTitle')}>
      {tips.map(({ name, illustration }) => (
        <Card key={name} className="flex-row gap-3">
          <Illustration name={illustration} size={36} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t(`safety.tips.${name}.title`)}</Text>
            <Text variant="caption" className="text-muted-foreground">
              {t(`safety.tips.${name}.message`)}
            </Text>
          </View>
        </Card>
      ))}
    </Section>
  );
}

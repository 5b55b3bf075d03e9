import type { StaticScreenProps } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { LegalSections } from '@/components/safety/LegalSections';
import { DocumentSkeleton } from '@/components/skeleton/DocumentSkeleton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLegalDocument } from '@/hooks/use-legal-document';
import type { LegalSlug } from '@/services/generated/api';
import { formatFullDate } from '@/utils/format-time';

export function LegalScreen({
  route,
}: StaticScreenProps<{ slug: Exclude<LegalSlug, 'delete-account'> }>) {
  const { slug } = route.params;
  const { t } = useTranslation();
  const query = useLegalDocument(slug);

  return (
    <Screen>
      <StackHeader title={t(`safety.legal.titles.${slug}`)} />
      <ScrollBody>
        {query.data ? (
          <>
            <Card className="bg-primary-tint">
              <Text className="font-medium text-primary">{query.data.summary}</Text>
            </Card>
            <LegalSections sections={query.data.sections} />
            <Text variant="caption" className="mt-2 text-muted-foreground">
              {t('safety.legal.updated', { date: formatFullDate(parseISO(query.data.updatedOn)) })}
            </Text>
          </>
        ) : (
          <QueryFallback query={query} skeleton={<DocumentSkeleton />} />
        )}
      </ScrollBody>
    </Screen>
  );
}

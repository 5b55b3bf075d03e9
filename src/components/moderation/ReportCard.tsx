import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/use-is-online';
import type { QueuedReport, ReportDecision } from '@/services/generated/api';
import {
  formatModerationHistory,
  formatInlineTimeAgo,
  formatModeratedMember,
} from '@/utils/format-moderation';
import { joinDetails } from '@/utils/text';
import { ModeratedMemberRow } from './ModeratedMemberRow';
import { ReportEvidence } from './ReportEvidence';

interface ReportCardProps {
  report: QueuedReport;
  now: number;
  isExpanded: boolean;
  onExpand(): void;
  onAction(kind: ReportDecision['kind']): void;
}

export function ReportCard({ report, now, isExpanded, onExpand, onAction }: ReportCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { member } = report;
  const reason = t(`moderation.reasons.${report.reason}`);
  const summary = joinDetails(
    t(`moderation.reports.subjects.${report.subjectKind}`),
    t('moderation.reports.reported', { timeAgo: formatInlineTimeAgo(t, report.createdAt, now) }),
  );

  const renderAction = (kind: ReportDecision['kind'], isAvailable = true) => (
    <Button
      size="medium"
      variant={kind === 'suspend' ? 'destructiveOutline' : 'outline'}
      label={t(`moderation.actions.${kind}`)}
      disabled={!isOnline || !isAvailable}
      className="flex-1 px-2"
      onPress={() => onAction(kind)}
    />
  );

  return (
    <Card className="mb-3 gap-3">
      <Touchable
        label={joinDetails(formatModeratedMember(t, member), reason, summary)}
        aria-expanded={isExpanded}
        onPress={onExpand}
      >
        <ModeratedMemberRow member={member} subtitle={summary}>
          <Badge label={reason} className="px-2.5 py-1" />
        </ModeratedMemberRow>
      </Touchable>
      {isExpanded && (
        <>
          <ReportEvidence key={report.id} report={report} />
          <View className="flex-row items-center">
            <Text variant="small" className="flex-1 text-muted-foreground">
              {formatModerationHistory(t, member, now)}
            </Text>
            <Button
              variant="ghost"
              size="small"
              label={t('moderation.reports.history')}
              className="pr-0"
              onPress={() => navigation.navigate('ModerationLog', { memberId: member.id })}
            />
          </View>
          <View className="gap-2">
            <View className="flex-row gap-2">
              {renderAction('dismiss')}
              {renderAction(
                'hidePhoto',
                report.photos.some((photo) => photo.canHide),
              )}
            </View>
            <View className="flex-row gap-2">
              {renderAction('warn')}
              {renderAction('suspend')}
            </View>
          </View>
        </>
      )}
    </Card>
  );
}

import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoViewer } from '@/components/profile/PhotoViewer';
import { Text } from '@/components/ui/Text';
import type { QueuedReport } from '@/services/generated/api';
import { formatNameAndAge } from '@/utils/format-member';
import { joinDetails } from '@/utils/text';
import { EvidenceMessages } from './EvidenceMessages';
import { EvidencePhotos } from './EvidencePhotos';

function EvidenceSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-1.5">
      <Text variant="small" className="font-semibold text-muted-foreground">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ReportEvidence({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number>();
  const { photos } = report;
  const { profile, post, messages, reportedPhotoId } = report.evidence;

  return (
    <>
      {report.text && <Text>{t('moderation.reports.quote', { text: report.text })}</Text>}
      {post?.text && (
        <EvidenceSection title={t('moderation.reports.postTitle')}>
          <View className="rounded-bubble border border-accent bg-background px-3.5 py-2">
            <Text className="text-[14px]">{post.text}</Text>
          </View>
        </EvidenceSection>
      )}
      {messages.length > 0 && (
        <EvidenceSection title={t('moderation.reports.chatTitle')}>
          <EvidenceMessages messages={messages} photos={photos} />
        </EvidenceSection>
      )}
      {photos.length > 0 && (
        <EvidencePhotos
          photos={photos}
          reportedPhotoId={reportedPhotoId}
          onPress={(photo) => setOpenPhotoIndex(photos.indexOf(photo))}
        />
      )}
      {profile && (
        <EvidenceSection title={t('moderation.reports.profileTitle')}>
          <Text variant="caption">{joinDetails(formatNameAndAge(t, profile), profile.bio)}</Text>
        </EvidenceSection>
      )}
      {openPhotoIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openPhotoIndex}
          onClose={() => setOpenPhotoIndex(undefined)}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/chat/ChatButton';
import { MemberRow } from '@/components/member/MemberRow';
import { Badge } from '@/components/ui/Badge';
import type { Viewer } from '@/services/generated/api';
import { formatViewerDetails } from '@/utils/viewer-sections';

interface ViewerRowProps {
  viewer: Viewer;
  /** The list's members, between whom the profile screen can move. */
  memberIds: string[];
  newAfterMs: number;
  now: number;
  hasHeading?: boolean;
}

export function ViewerRow({
  viewer,
  memberIds,
  newAfterMs,
  now,
  hasHeading = false,
}: ViewerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, viewedAt } = viewer;
  return (
    <MemberRow
      member={member}
      subtitle={formatViewerDetails(t, viewer, { now, hasHeading })}
      onPress={() => navigation.navigate('Profile', { memberId: member.id, memberIds })}
      trailing={
        <>
          {Date.parse(viewedAt) > newAfterMs && <Badge tone="tinted" label={t('viewers.new')} />}
          <ChatButton member={member} />
        </>
      }
    />
  );
}

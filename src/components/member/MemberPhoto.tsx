import { StyleSheet } from 'react-native';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import type { MemberSummary } from '@/services/generated/api';
import type { PhotoSize } from '@/services/photo-source';
import { PhotoPlaceholder } from './PhotoPlaceholder';

/** Keeps the face in view when a photo is cropped. */
export const FACE_POSITION = { top: '25%', left: '50%' };

/** Fills its parent with the member's main photo, or with a placeholder when he has none. */
export function MemberPhoto({
  member,
  size = 'tile',
}: {
  member: Pick<MemberSummary, 'id' | 'photo'>;
  size?: PhotoSize;
}) {
  if (!member.photo) return <PhotoPlaceholder seed={member.id.charCodeAt(0) || 0} />;
  return (
    <AuthorizedImage
      photo={member.photo}
      size={size}
      contentPosition={FACE_POSITION}
      style={StyleSheet.absoluteFill}
    />
  );
}

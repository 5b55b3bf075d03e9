import type { StaticScreenProps } from '@react-navigation/native';
import { OwnProfileView } from '@/components/profile/OwnProfileView';
import type { ProfileFields } from '@/services/generated/api';

export function ProfilePreviewScreen({
  route,
}: StaticScreenProps<{ draft: ProfileFields } | undefined>) {
  return <OwnProfileView draft={route.params?.draft} />;
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { MemberProfileView } from '@/components/profile/MemberProfileView';
import { OwnProfileView } from '@/components/profile/OwnProfileView';
import { useMe } from '@/hooks/use-me';
import { usePrefetchMemberProfile } from '@/hooks/use-member-profile';

/** `memberIds` is the list that was open, through which previous and next move. */
type ProfileScreenProps = StaticScreenProps<{ memberId: string; memberIds?: string[] }>;

export function ProfileScreen({ route }: ProfileScreenProps) {
  const { memberId, memberIds = [] } = route.params;
  const navigation = useNavigation();
  const me = useMe();
  const [entryStep, setEntryStep] = useState(0);
  const index = memberIds.indexOf(memberId);
  const getNeighborId = (step: number) => (index < 0 ? undefined : memberIds[index + step]);
  usePrefetchMemberProfile(getNeighborId(-1));
  usePrefetchMemberProfile(getNeighborId(1));

  function showNeighbor(step: number) {
    const neighborId = getNeighborId(step);
    if (!neighborId) return;
    setEntryStep(step);
    navigation.setParams({ memberId: neighborId });
  }

  if (memberId === me.id) return <OwnProfileView />;
  const paging = {
    hasPrevious: getNeighborId(-1) !== undefined,
    hasNext: getNeighborId(1) !== undefined,
    entryStep,
    onStep: showNeighbor,
  };
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <MemberProfileView key={memberId} memberId={memberId} paging={paging} />
    </View>
  );
}

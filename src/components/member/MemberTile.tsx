import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { MemberSummary } from '@/services/generated/api';
import { formatLocation } from '@/utils/format-member';
import { CaptionScrim } from './CaptionScrim';
import { MemberPhoto } from './MemberPhoto';
import { NameAndAge } from './NameAndAge';
import { OnlineDot } from './OnlineDot';

export const promotionIcons = { boost: Zap, spotlight: Sparkles };

interface MemberTileProps {
  member: Omit<MemberSummary, 'inactiveMinutes'>;
  promotion?: keyof typeof promotionIcons | null;
}

/** The 4:5 tile of the grid, as wide as its parent. */
export function MemberTile({ member, promotion }: MemberTileProps) {
  const { t } = useTranslation();
  const nameVariant = useIsCompact() ? 'tiny' : 'caption';
  return (
    <View className="aspect-[4/5] w-full justify-end overflow-hidden rounded-tile bg-card">
      <MemberPhoto member={member} />
      <CaptionScrim />
      {promotion && (
        <Badge
          tone="promotion"
          icon={promotionIcons[promotion]}
          label={t(`common.member.${promotion}`)}
          className="absolute left-1.5 top-1.5 px-1.5"
        />
      )}
      <View className="px-2 pb-1.5">
        <View className="flex-row items-center">
          {member.isOnline && <OnlineDot className="mr-1" />}
          <NameAndAge
            member={member}
            variant={nameVariant}
            maxFontSizeMultiplier={1.3}
            className="font-semibold text-white"
          />
        </View>
        <View className="flex-row items-center gap-1">
          <Text
            variant="tiny"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="flex-1 font-medium text-white"
          >
            {formatLocation(t, member)}
          </Text>
          {member.isFavorite && <Icon icon={Star} size={13} color="white" isFilled />}
        </View>
      </View>
    </View>
  );
}

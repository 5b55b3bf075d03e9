import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberTile } from '@/components/member/MemberTile';
import { Touchable } from '@/components/ui/Touchable';
import type { Tile } from '@/services/generated/api';
import { formatLocation, formatNameAndAge } from '@/utils/format-member';
import { CELL_PADDING } from './grid-layout';

export const GridCell = memo(function GridCell({
  tile,
  onPress,
}: {
  tile: Tile;
  onPress(memberId: string): void;
}) {
  const { t } = useTranslation();
  const labelParts = [
    formatNameAndAge(t, tile),
    formatLocation(t, tile),
    tile.isOnline && t('common.member.online'),
    tile.isFavorite && t('common.member.favorite'),
    tile.promotion && t(`common.member.${tile.promotion}`),
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(tile.id)}
      style={{ padding: CELL_PADDING }}
    >
      <MemberTile member={tile} promotion={tile.promotion} />
    </Touchable>
  );
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberTile } from '@/components/member/MemberTile';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/use-me';
import type { OwnLocation } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';
import { createOwnSummary, findUsablePhoto } from '@/utils/own-profile';

const EXAMPLE_DISTANCE_KM = 2;

/** The member's own tile as others would see it in the chosen location mode. */
export function TilePreview({ location: { mode, cityName } }: { location: OwnLocation }) {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Card className="flex-row items-center gap-4">
      <View className={mergeClasses('w-[116px]', mode === 'off' ? 'opacity-40' : 'opacity-100')}>
        <MemberTile
          member={{
            ...createOwnSummary(me),
            photo: findUsablePhoto(me),
            distanceKm: mode === 'approximate' ? EXAMPLE_DISTANCE_KM : null,
            cityName: mode === 'city' ? cityName : null,
          }}
        />
      </View>
      <View aria-live="polite" className="flex-1 gap-1">
        <Text variant="label">{t(`setup.visibility.tile.${mode}.title`)}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {t(`setup.visibility.tile.${mode}.message`, { city: cityName })}
        </Text>
      </View>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { PointEntry } from '@/services/generated/api';
import { formatDelta, formatEntryTitle } from '@/utils/format-points';
import { formatDay } from '@/utils/format-time';

export function PointEntryRow({ entry, now }: { entry: PointEntry; now: number }) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} className="font-medium">
          {formatEntryTitle(t, entry)}
        </Text>
        <Text variant="caption" className="text-muted-foreground">
          {formatDay(t, entry.createdAt, now)}
        </Text>
      </View>
      <Text variant="label" className={entry.delta > 0 ? 'text-primary' : 'text-foreground'}>
        {formatDelta(t, entry.delta)}
      </Text>
    </View>
  );
}

import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { limits } from '@/services/generated/constants';
import type { Overview } from '@/services/viewers.service';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

function formatWeekday(date: string, weekday: 'narrow' | 'long'): string {
  return parseISO(date).toLocaleDateString(undefined, { weekday });
}

function Bar({ fraction, isToday }: { fraction: number; isToday: boolean }) {
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const style = useAnimatedStyle(() => ({ height: withTiming(height) }));
  return (
    <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
      <Animated.View style={style}>
        <View className={`w-[13px] flex-1 rounded ${isToday ? 'bg-primary' : 'bg-border'}`} />
      </Animated.View>
    </View>
  );
}

function WeekChart({ days }: Pick<Overview, 'days'>) {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...days.map((day) => day.viewCount));
  const dayLabels = days.map(({ date, viewCount }) =>
    t('viewers.chartDay', { weekday: formatWeekday(date, 'long'), viewCount }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('viewers.chartLabel', { days: dayLabels.join(', ') })}
      className="flex-row"
    >
      {days.map(({ date, viewCount }, index) => (
        <View key={date} className="w-[18px] items-center gap-1">
          <Bar fraction={viewCount / maxCount} isToday={index === days.length - 1} />
          <Text variant="tiny" maxFontSizeMultiplier={1.2} className="text-muted-foreground">
            {formatWeekday(date, 'narrow')}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ViewerSummary({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const total = overview.freeViewers.length + overview.lockedCount;
  return (
    <Card className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <Text variant="display">{t('viewers.total', { total })}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {t('viewers.summary', { count: total, days: limits.viewRetentionDays })}
        </Text>
      </View>
      <WeekChart days={overview.days} />
    </Card>
  );
}

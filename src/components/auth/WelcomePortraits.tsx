import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { floatingShadow } from '@/constants/palette';

const MAX_WIDTH = 180;

// Offsets are fractions of the center card's width.
const cards = [
  {
    source: require('@assets/images/welcome-left.webp'),
    scale: 0.84,
    offset: -0.72,
    rotate: '-8deg',
  },
  {
    source: require('@assets/images/welcome-right.webp'),
    scale: 0.84,
    offset: 0.72,
    rotate: '8deg',
  },
  { source: require('@assets/images/welcome-center.webp'), scale: 1, offset: 0, rotate: '0deg' },
];

export function WelcomePortraits() {
  const { t } = useTranslation();
  const width = Math.min(MAX_WIDTH, (useWindowDimensions().height - 400) / 2.1);
  const height = width * 1.38;

  return (
    <View aria-hidden className="items-center justify-end" style={{ height: height + 18 }}>
      {cards.map(({ source, scale, offset, rotate }) => (
        <View
          key={offset}
          className="absolute top-0 rounded-card bg-overlay p-1"
          style={{
            width,
            height,
            boxShadow: floatingShadow,
            transform: [
              { translateX: offset * width },
              { translateY: (1 - scale) * width * 0.7 },
              { rotate },
              { scale },
            ],
          }}
        >
          <Image source={source} style={{ flex: 1, borderRadius: 16 }} accessibilityLabel="" />
        </View>
      ))}
      <View
        className="flex-row items-center gap-1.5 rounded-full bg-overlay px-3.5 py-2"
        style={{ boxShadow: floatingShadow }}
      >
        <View className="size-[9px] rounded-full bg-online" />
        <Text variant="caption" className="font-semibold">
          {t('auth.welcome.sampleDistance')}
        </Text>
      </View>
    </View>
  );
}

import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';

const sizes = {
  medium: { markSize: 34, text: 'text-[26px] leading-[34px]' },
  large: { markSize: 42, text: 'text-display' },
};

export function Wordmark({ size = 'medium' }: { size?: keyof typeof sizes }) {
  const { t } = useTranslation();
  const { markSize, text } = sizes[size];
  return (
    <View
      accessible
      role="heading"
      aria-label={t('common.appName')}
      className="flex-row items-center gap-1"
    >
      <Image
        source={require('@assets/images/logo.svg')}
        style={{ width: markSize, height: markSize }}
        accessibilityLabel=""
      />
      <Text className={`font-bold ${text}`} maxFontSizeMultiplier={1}>
        {t('common.wordmark.start')}
        <Text className={`font-bold text-primary ${text}`} maxFontSizeMultiplier={1}>
          {t('common.wordmark.end')}
        </Text>
      </Text>
    </View>
  );
}

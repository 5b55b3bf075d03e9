import { StatusBar } from 'expo-status-bar';
import { colorScheme, useColorScheme, vars } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { palettes, type Palette } from '@/constants/palette';
import { useAppSelector } from '@/hooks/use-store';
import { createRequiredContext } from './create-required-context';

function createTheme(scheme: 'light' | 'dark') {
  const colors: Palette = palettes[scheme];
  const convertToChannels = (hex: string) =>
    [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');
  const variables = Object.entries(colors).map(([name, hex]) => [
    `--${name}`,
    convertToChannels(hex),
  ]);
  return { scheme, colors, style: vars(Object.fromEntries(variables)) };
}

const themes = { light: createTheme('light'), dark: createTheme('dark') };

const [ThemeContext, useTheme] = createRequiredContext<typeof themes.light>('ThemeContext');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector((state) => state.preferences.theme);
  const theme = themes[useColorScheme().colorScheme ?? 'light'];
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View style={theme.style} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeContext>
  );
}

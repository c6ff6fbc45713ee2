import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/constants/theme';
import type { Settings } from '@/domain/schemas';
import { formatRgbChannels } from '@/formatting/color';
import { ColorSchemeContext } from '@/hooks/use-theme';

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, formatRgbChannels(color)])),
  );
}

const COLOR_VARIABLES = {
  dark: createColorVariables(THEME_COLORS.dark),
  light: createColorVariables(THEME_COLORS.light),
};

export function ThemeProvider({ theme, children }: { theme: Settings['theme']; children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  // Makes the keyboard, pickers and share sheet follow the setting too.
  useEffect(() => colorScheme.set(theme), [theme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        <View className="flex-1 overflow-hidden bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}

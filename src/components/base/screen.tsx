import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GOLD_BACKGROUND_START } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The gradient background and the top safe area. Compose it with ScreenHeader, ScreenScrollView and ScreenFooter. */
export function Screen({ isGold = false, children }: { isGold?: boolean; children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <LinearGradient
        colors={[isGold ? GOLD_BACKGROUND_START[scheme] : colors.backgroundGradientStart, colors.background]}
        locations={[0, 0.52]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { GOLD_GRADIENT } from '@/constants/theme';

export function ConqueredBadge(): ReactElement {
  return (
    <View className="min-h-[30px] flex-row items-center gap-1.5 self-center overflow-hidden rounded-full bg-[#F5C451] px-3.5">
      <LinearGradient
        colors={GOLD_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Icon name="award" size={15} color="onGold" />
      <AppText variant="dataStrong" color="onGold" className="uppercase" style={{ letterSpacing: 1 }}>
        Conquered
      </AppText>
    </View>
  );
}

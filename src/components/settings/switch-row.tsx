import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/base/app-text';
import { Icon, type IconName } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

/** The whole row is the switch. A native Switch would move on touch, before a change that can be refused is made. */
export function SwitchRow({ icon, title, isOn, isDisabled, onToggle }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onToggle}
      className="min-h-[54px] flex-row items-center gap-3 py-2.5"
    >
      <Icon name={icon} color="link" />
      <AppText className="flex-1">{title}</AppText>
      <View className={`w-[50px] flex-row rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-foregroundMuted/70'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-onPrimary" />
        </Animated.View>
      </View>
    </Touchable>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View, type PressableProps } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { HABIT_SWATCHES, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { HabitFormControl } from './habit-form-schema';

const SPECTRUM = ['#FF7A59', '#F472B6', '#B377FF', '#19B9F0', '#2FCB8E'] as const;
const HEX_COLOR_LENGTH = 7;

function Swatch({
  isSelected,
  children,
  ...pressableProps
}: PressableProps & { isSelected: boolean; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable className="h-11 flex-1 items-center justify-center" {...pressableProps}>
      <View
        className="aspect-square w-full max-h-11 max-w-11 rounded-full border-2 p-[3px]"
        style={{ borderColor: isSelected ? colors.foreground : 'transparent' }}
      >
        <View className="flex-1 items-center justify-center overflow-hidden rounded-full">{children}</View>
      </View>
    </Touchable>
  );
}

export function ColorField({ control }: { control: HabitFormControl }): ReactElement {
  const { field } = useController({ control, name: 'color' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedColor = field.value.toUpperCase();

  return (
    <View className="gap-3">
      <View className="-mx-1 flex-row">
        {HABIT_SWATCHES.map(({ color, name }) => (
          <Swatch
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            isSelected={color === selectedColor}
            onPress={() => field.onChange(color)}
          >
            <View className="absolute inset-0" style={{ backgroundColor: color }} />
          </Swatch>
        ))}
        <Swatch
          aria-label="Any colour"
          aria-expanded={isPickerOpen}
          isSelected={HABIT_SWATCHES.every(({ color }) => color !== selectedColor)}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          <LinearGradient
            colors={SPECTRUM}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <Icon name={isPickerOpen ? 'chevron-up' : 'plus'} size={16} color="onPrimary" />
        </Swatch>
      </View>
      {isPickerOpen && (
        <ColorPicker
          value={field.value}
          thumbSize={30}
          sliderThickness={30}
          boundedThumb
          style={{ gap: 14 }}
          onCompleteJS={({ hex }) => field.onChange(hex.slice(0, HEX_COLOR_LENGTH).toUpperCase())}
        >
          <Panel1 style={{ height: 140, borderRadius: RADII.control }} />
          <HueSlider style={{ borderRadius: RADII.control }} />
        </ColorPicker>
      )}
    </View>
  );
}

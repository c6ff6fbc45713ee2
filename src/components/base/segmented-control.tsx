import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getMaxFontScale, MONO_GLYPH_WIDTH, TEXT_VARIANTS } from '@/constants/typography';
import { useServices } from '@/hooks/use-services';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const MIN_TARGET_SIZE = 44;
const LABEL_PADDING = 12;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices();
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('dataStrong'));
  const glyphWidth = TEXT_VARIANTS.dataStrong.fontSize * MONO_GLYPH_WIDTH * fontScale;
  // Segments share the row, and a longer label gets more of it. With large text they wrap onto further rows.

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-control bg-cardRaised px-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            className="min-h-11 flex-1 py-[3px]"
            style={{ minWidth: Math.max(MIN_TARGET_SIZE, option.label.length * glyphWidth + LABEL_PADDING) }}
          >
            <View
              className={`min-h-[38px] items-center justify-center rounded-[11px] px-1.5 py-1 ${isSelected ? 'bg-primary' : 'bg-primary/0'}`}
            >
              <AppText variant="dataStrong" color={isSelected ? 'onPrimary' : 'foregroundMuted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

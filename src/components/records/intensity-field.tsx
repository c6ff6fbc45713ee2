import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Field } from '@/components/base/field';
import { SegmentedControl } from '@/components/base/segmented-control';
import { LIMITS } from '@/domain/limits';

export const DEFAULT_INTENSITY = 3;

const LABEL = 'How strong was it?';
const OPTIONS = Array.from({ length: LIMITS.intensity }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
  accessibilityLabel: `Intensity ${index + 1} of ${LIMITS.intensity}`,
}));

export function IntensityField({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  return (
    <Field label={LABEL}>
      <SegmentedControl label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" color="foregroundMuted">
          Mild
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          Overwhelming
        </AppText>
      </View>
    </Field>
  );
}

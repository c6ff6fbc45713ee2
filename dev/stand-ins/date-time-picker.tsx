import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/services';
import type { ReactElement } from 'react';

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <input
      autoFocus
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value[mode]}
      min={mode === 'date' ? minimumDate : undefined}
      max={mode === 'date' ? maximumDate : undefined}
      onChange={({ target }) => {
        if (target.value) onChange({ ...value, [mode]: target.value });
      }}
      style={{
        padding: 12,
        font: `16px ${FONT_FAMILIES.sans}`,
        colorScheme: scheme,
        color: colors.foreground,
        background: colors.cardRaised,
        border: `1px solid ${colors.outline}`,
        borderRadius: 14,
      }}
    />
  );
}

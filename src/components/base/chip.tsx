import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** An icon or emoji before the label. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

/** The touch target is 44 points high, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role,
  isSelected = false,
  leading,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full py-[3px]"
    >
      <View
        className={`min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5 py-1 ${isSelected ? 'border-link bg-primary/10' : 'border-outline bg-cardRaised'}`}
      >
        {leading}
        <AppText variant="captionStrong" color={isSelected ? 'link' : 'foreground'} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

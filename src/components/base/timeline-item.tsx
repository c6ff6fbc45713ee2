import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';

export type TimelineState = 'reached' | 'next' | 'later';

const MARKER_CLASS_NAMES: Record<TimelineState, string> = {
  reached: 'border-clean bg-clean',
  next: 'border-highlight bg-background',
  later: 'border-inactiveTrack bg-background',
};

const SPOKEN_STATES: Record<TimelineState, string> = { reached: 'Reached', next: 'Next', later: 'Not reached yet' };

interface TimelineItemProps {
  state: TimelineState;
  isLast: boolean;
  /** Replaces the default marker, which is 28 points wide. */
  marker?: ReactNode;
  children: ReactNode;
}

/** One card on a vertical timeline. Stack items without a gap, so that their lines join. */
export function TimelineItem({ state, isLast, marker, children }: TimelineItemProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="w-7 items-center pt-3.5">
        {marker ?? (
          <View
            accessible
            role="img"
            aria-label={SPOKEN_STATES[state]}
            className={`h-7 w-7 items-center justify-center rounded-full border-2 ${MARKER_CLASS_NAMES[state]}`}
          >
            {state === 'reached' && <Icon name="check" size={15} color="background" />}
          </View>
        )}
        {!isLast && <View className={`-mb-3.5 w-0.5 grow ${state === 'reached' ? 'bg-clean' : 'bg-inactiveTrack'}`} />}
      </View>
      <View
        className={`mb-3 flex-1 gap-1 rounded-card border bg-card px-4 py-3.5 ${state === 'next' ? 'border-highlight' : 'border-outline'}`}
      >
        {children}
      </View>
    </View>
  );
}

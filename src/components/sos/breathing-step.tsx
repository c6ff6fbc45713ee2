import { useEffect, type ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Card } from '@/components/base/card';
import { ScreenFooter } from '@/components/base/screen-footer';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { SectionLabel } from '@/components/base/section-label';
import { SegmentedControl } from '@/components/base/segmented-control';
import { getToneMessage } from '@/constants/tone-messages';
import { getBreathingState, SESSION_MINUTE_OPTIONS } from '@/domain/breathing';
import type { Habit } from '@/domain/schemas';
import { selectNoun } from '@/formatting/number-formatter';
import { useServices } from '@/hooks/use-services';
import { selectHabitTone } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';

import { BreathingGuide } from './breathing-guide';
import type { BreathingSession } from './use-breathing-session';

const FALLBACK_REASON = 'You chose this on a clearer day. That choice still stands.';

const LENGTH_OPTIONS = SESSION_MINUTE_OPTIONS.map((minuteCount) => ({
  value: minuteCount,
  label: `${minuteCount} min`,
  accessibilityLabel: `${minuteCount} ${selectNoun(minuteCount, 'minute')}`,
}));

function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

function getReasonLabel({ reason, mode }: Habit): string {
  if (reason === '') return 'Remember';
  return mode === 'quit' ? 'Why you stopped' : "Why you're cutting back";
}

export function BreathingStep({ habit, session }: { habit: Habit; session: BreathingSession }): ReactElement {
  const { keepAwake } = useServices();
  const tone = useAppSelector((state) => selectHabitTone(state, habit));
  const breathingState = getBreathingState(session.elapsedSecondCount);
  useEffect(() => keepAwake.acquire(), [keepAwake]);

  return (
    <>
      <ScreenHeader title={formatCountdown(session.remainingSecondCount)} hasCloseButton />
      <ScreenScrollView hasFooter>
        <BreathingGuide state={breathingState} />
        <Card className="gap-1.5 p-4">
          <SectionLabel label={getReasonLabel(habit)} />
          <AppText variant="bodyStrong">{habit.reason || FALLBACK_REASON}</AppText>
        </Card>
        {/* Two lines are reserved, so that the circle stays still when the line changes. */}
        <AppText color="foregroundMuted" className="min-h-[46px] text-center">
          {getToneMessage(tone, 'sos', breathingState.cycleIndex)}
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        <SegmentedControl
          label="Session length"
          options={LENGTH_OPTIONS}
          value={session.minuteCount}
          onChange={session.setMinuteCount}
        />
        <Button label="I'm ready to finish" variant="secondary" onPress={session.finish} />
      </ScreenFooter>
    </>
  );
}

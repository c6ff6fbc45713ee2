import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { BREATHING_PHASES, type BreathingPhase, type BreathingState } from '@/domain/breathing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';

import { BreathingCircle } from './breathing-circle';

const PHASE_TEXT: Record<BreathingPhase['name'], { instruction: string; legend: string }> = {
  inhale: { instruction: 'Breathe in', legend: 'In' },
  hold: { instruction: 'Hold', legend: 'Hold' },
  exhale: { instruction: 'Breathe out', legend: 'Out' },
};

/** The circle and its instruction. Each phase also gives a haptic and an announcement, for use with closed eyes. */
export function BreathingGuide({ state }: { state: BreathingState }): ReactElement {
  const { phase, remainingSecondCount } = state;
  const { haptics } = useServices();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 56, height * 0.38);
  const { instruction } = PHASE_TEXT[phase.name];
  useAnnouncement(instruction);
  useEffect(() => haptics.play('soft'), [haptics, phase]);

  return (
    <View accessible role="timer" aria-label={instruction} className="grow items-center justify-center gap-3">
      <BreathingCircle size={size} state={state}>
        <AppText
          variant="dial"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.16, lineHeight: size * 0.19 }}
        >
          {remainingSecondCount}
        </AppText>
        <AppText
          variant="button"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: Math.max(13, size * 0.05) }}
        >
          {instruction}
        </AppText>
      </BreathingCircle>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {BREATHING_PHASES.map(({ name, secondCount }) => (
          <AppText key={name} variant="label" color={name === phase.name ? 'highlight' : 'foregroundMuted'}>
            {PHASE_TEXT[name].legend} {secondCount}
          </AppText>
        ))}
      </View>
    </View>
  );
}

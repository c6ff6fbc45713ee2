import type { Tone } from '@/domain/schemas';

type ToneMoment = 'sos' | 'urgePassed' | 'urgeNotPassed' | 'reset' | 'overLimit' | 'milestone';
type Messages = readonly [string, ...string[]];

// No line may make a medical claim or state a figure. Tough love is blunt about the action, never about the person.
const TONE_MESSAGES: Record<Tone, Record<ToneMoment, Messages>> = {
  encouraging: {
    sos: [
      'You only need to get through this minute.',
      'You came here instead. That already counts.',
      'Let it rise and let it fall. Keep breathing.',
      "You don't have to act on it. Stay with the breath.",
    ],
    urgePassed: [
      'You rode it out. Well done.',
      'That one came and went, and you stayed.',
      'Remember this the next time one comes.',
    ],
    urgeNotPassed: [
      'Some take longer. Be gentle with yourself.',
      'Noticing it is a step. Try a change of scene.',
      'This is hard, and you are still here.',
    ],
    reset: [
      'Every hour counts.',
      'The days you earned are still yours.',
      'Being honest about it is how you start again.',
    ],
    overLimit: [
      'A heavy day does not undo the good ones.',
      'You logged it honestly. Each day is a fresh count.',
      'Seeing the number is how it comes down.',
    ],
    milestone: [
      'One day at a time. You did that.',
      'Take a moment to be proud of this.',
      'Every one of those hours was your choice.',
    ],
  },
  plain: {
    sos: [
      'Follow the circle: in, hold, out.',
      'An urge is a feeling. It needs no action.',
      'Keep breathing until the timer ends.',
      'Decide after the timer, not before.',
    ],
    urgePassed: ['Recorded as passed.', 'It passed. Your streak is unchanged.', 'That urge has passed.'],
    urgeNotPassed: [
      'Recorded as not passed.',
      'Still there. Your streak is unchanged.',
      'Not passed yet. SOS is available.',
    ],
    reset: ['Reset logged. Streak 0.', 'The counter has restarted.', 'Recorded. Your history is kept.'],
    overLimit: [
      'The day is marked as over the limit.',
      'Over the limit. The counter keeps running.',
      'Limit exceeded for this day.',
    ],
    milestone: ['The counter keeps running.', 'Recorded. On to the next one.', 'A mark on the record.'],
  },
  tough: {
    sos: [
      'You already decided. Breathe.',
      "It's loud. It isn't in charge.",
      'No bargaining. Finish the timer.',
      'You know how “just once” ends.',
    ],
    urgePassed: ['Good. Do that every time.', 'It asked. You said no.', "That's the job. Carry on."],
    urgeNotPassed: [
      'Still there? Then move. Leave the room.',
      "It can stay. You still don't act on it.",
      'Not over yet. Hold the line.',
    ],
    reset: [
      'You knew. Start again.',
      'It happened. Find the cause and fix it.',
      'No excuses, no spiral. Back to work.',
    ],
    overLimit: ['You set that limit. Keep to it.', 'Over the line. Work out why.', "That's past your number. Enough."],
    milestone: ["Earned. Now don't coast.", 'Good. Go and get the next one.', 'You did the work. Keep doing it.'],
  },
};

/** Cycles through the lines of a moment. `occurrenceIndex` 0 returns the first. */
export function getToneMessage(tone: Tone, moment: ToneMoment, occurrenceIndex: number): string {
  const messages = TONE_MESSAGES[tone][moment];
  return messages[occurrenceIndex % messages.length] ?? messages[0];
}

export const TONE_OPTIONS = [
  { value: 'encouraging', label: 'Encouraging' },
  { value: 'plain', label: 'Plain' },
  { value: 'tough', label: 'Tough love' },
] as const satisfies { value: Tone; label: string }[];

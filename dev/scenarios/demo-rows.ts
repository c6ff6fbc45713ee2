import type { LocalTime } from '@/domain/time/timestamp';

import { SCENARIO_HABIT_IDS } from './scenario-records';

const { vaping, wine, smoking } = SCENARIO_HABIT_IDS;

/** `daysAgo` counts calendar days before today and is at least 1, so no row is in the future. */
type Row<Fields extends unknown[]> = [habitId: string, daysAgo: number, time: LocalTime, ...Fields];

export const RESET_ROWS: Row<[triggers: string[], note: string | null]>[] = [
  [vaping, 129, '22:10', ['Stress', 'Tired'], 'Deadline week. Bought one on the way home.'],
  [vaping, 124, '23:35', ['Social'], 'Everyone went outside and I went with them.'],
  [vaping, 115, '18:40', ['Stress', 'Routine'], null],
  [vaping, 103, '21:05', ['Boredom'], 'Found an old one in a coat pocket.'],
  [vaping, 95, '22:50', ['Social', 'Celebration'], 'Birthday drinks.'],
  [vaping, 74, '19:25', ['Stress', 'Anger'], null],
];

export const USE_LOG_ROWS: Row<[amount: number]>[] = [
  [wine, 10, '19:10', 1],
  [wine, 10, '21:00', 1],
  [wine, 9, '19:45', 1],
  [wine, 8, '18:30', 1],
  [wine, 8, '20:15', 2],
  [wine, 8, '22:40', 1],
  [wine, 6, '20:05', 1],
  [wine, 5, '19:20', 1],
  [wine, 5, '21:10', 1],
  [wine, 3, '19:50', 1],
  [wine, 2, '18:55', 1],
  [wine, 2, '20:40', 1],
  [wine, 1, '20:10', 1],
];

export const URGE_ROWS: Row<[intensity: number, hasPassed: boolean, isViaSos: boolean, note: string | null]>[] = [
  [vaping, 129, '21:55', 5, false, false, null],
  [vaping, 119, '19:30', 4, true, true, null],
  [vaping, 103, '20:50', 4, false, false, null],
  [vaping, 88, '08:15', 3, true, false, 'First coffee of the day.'],
  [vaping, 74, '19:10', 5, false, true, null],
  [vaping, 61, '21:20', 4, true, true, null],
  [vaping, 46, '20:35', 5, true, true, 'Two rounds of breathing, then a shower.'],
  [vaping, 45, '18:10', 4, true, true, null],
  [vaping, 43, '21:45', 4, true, false, null],
  [vaping, 40, '13:05', 3, true, false, 'After lunch, out of habit more than anything.'],
  [vaping, 36, '22:15', 4, true, true, 'At the pub. Stayed inside.'],
  [vaping, 31, '19:40', 3, true, true, null],
  [vaping, 25, '20:20', 3, true, false, null],
  [vaping, 18, '21:05', 2, true, true, null],
  [vaping, 12, '17:50', 3, true, false, 'Stuck in traffic.'],
  [vaping, 6, '20:45', 2, true, false, null],
  [vaping, 2, '21:30', 1, true, true, 'Gone before the timer ended.'],
  [wine, 9, '21:15', 3, true, true, null],
  [wine, 8, '22:30', 4, false, false, 'The bottle was already open.'],
  [wine, 4, '18:45', 3, true, false, 'Made a pot of tea instead.'],
  [wine, 1, '21:40', 2, true, true, null],
  [smoking, 210, '22:20', 2, true, false, 'A wedding. Funny how the smell still gets me.'],
];

export const JOURNAL_ROWS: Row<[text: string]>[] = [
  [smoking, 1738, '20:00', 'One year. I can taste food again, and the stairs at work are just stairs.'],
  [smoking, 1008, '09:30', 'Three years. Booked a holiday with what would have gone up in smoke.'],
  [smoking, 278, '21:15', 'Five years. I went the whole day before I remembered.'],
  [vaping, 123, '09:10', 'Nights out are the hard part. Next time I stay at the table when the others go outside.'],
  [vaping, 73, '07:45', 'Three weeks was my longest yet. One bad evening does not take those weeks away.'],
  [vaping, 46, '22:30', 'Threw out the spare and the charger. Restless all evening, but I got through it.'],
  [
    vaping,
    40,
    '21:00',
    'One week. Sleeping better already. Mints and a glass of cold water help more than I expected.',
  ],
  [vaping, 24, '19:20', 'Past my old record. The evening walk has become the thing I look forward to.'],
  [vaping, 17, '08:05', 'A month. No cough this morning.\nPutting the money towards new running shoes.'],
  [vaping, 3, '18:35', 'Ran 5 km without stopping. That is exactly why I started.'],
  [wine, 10, '22:00', 'Smaller glasses, and the bottle stays in the kitchen.'],
  [wine, 7, '10:20', 'Went over at dinner with friends. Next time, water between glasses.'],
  [wine, 3, '07:30', 'No wine last night and I woke up before the alarm.'],
];

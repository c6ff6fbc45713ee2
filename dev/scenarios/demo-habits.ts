import { SCENARIO_HABIT_IDS, type HabitDetails } from './scenario-records';

export const VAPING_DETAILS: HabitDetails = {
  id: SCENARIO_HABIT_IDS.vaping,
  name: 'Vaping',
  emoji: '💨',
  color: '#19B9F0',
  category: 'nicotine',
  dailyCost: 7,
  reason: 'I want to run for the bus without stopping for breath, and to stop planning my day around a charger.',
};

export const WINE_DETAILS: HabitDetails = {
  id: SCENARIO_HABIT_IDS.wine,
  name: 'Wine',
  emoji: '🍷',
  color: '#B377FF',
  mode: 'cutback',
  dailyLimit: 2,
  unitLabel: 'glasses',
  category: 'alcohol',
  dailyCost: 9,
  reason: 'Better sleep, and Saturday mornings I actually get to use.',
};

export const SMOKING_DETAILS: HabitDetails = {
  id: SCENARIO_HABIT_IDS.smoking,
  name: 'Smoking',
  emoji: '🚬',
  color: '#FF7A59',
  category: 'nicotine',
  dailyCost: 12,
  reason: 'I promised my family, and I plan to be around for a long time.',
};

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HabitOverview } from '@/store/habit-selectors';

export type TabParamList = {
  Home: undefined;
  Settings: undefined;
};

type HabitParams = { habitId: string };

export type HabitParamList = {
  HabitDetail: HabitParams;
  EditHabit: HabitParams;
  Sos: HabitParams;
  Calendar: HabitParams;
  Milestones: HabitParams;
  StreakChart: HabitParams;
  Triggers: HabitParams;
  Journal: HabitParams;
  /** Without `entryId`, the screen writes a new entry. */
  JournalEntry: HabitParams & { entryId?: string };
  HealthTimeline: HabitParams;
  ShareCard: HabitParams;
};

export type RootStackParamList = HabitParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewHabit: undefined;
  Currency: undefined;
  ArchivedHabits: undefined;
  Helplines: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

/** The props of a screen wrapped with `createHabitScreen`. */
export type HabitScreenProps<Name extends keyof HabitParamList> = RootScreenProps<Name> & { overview: HabitOverview };

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/screens/about-screen';
import { ArchivedHabitsScreen } from '@/screens/archived-habits-screen';
import { CalendarScreen } from '@/screens/calendar-screen';
import { CurrencyScreen } from '@/screens/currency-screen';
import { EditHabitScreen } from '@/screens/edit-habit-screen';
import { HabitDetailScreen } from '@/screens/habit-detail-screen';
import { HealthTimelineScreen } from '@/screens/health-timeline-screen';
import { HelplinesScreen } from '@/screens/helplines-screen';
import { JournalEntryScreen } from '@/screens/journal-entry-screen';
import { JournalScreen } from '@/screens/journal-screen';
import { MilestonesScreen } from '@/screens/milestones-screen';
import { NewHabitScreen } from '@/screens/new-habit-screen';
import { ShareCardScreen } from '@/screens/share-card-screen';
import { SosScreen } from '@/screens/sos-screen';
import { StreakChartScreen } from '@/screens/streak-chart-screen';
import { TriggersScreen } from '@/screens/triggers-screen';

import { createHabitScreen } from './create-habit-screen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const HabitDetail = createHabitScreen<'HabitDetail'>(HabitDetailScreen);
const Calendar = createHabitScreen<'Calendar'>(CalendarScreen);
const Milestones = createHabitScreen<'Milestones'>(MilestonesScreen);
const StreakChart = createHabitScreen<'StreakChart'>(StreakChartScreen);
const Triggers = createHabitScreen<'Triggers'>(TriggersScreen);
const Journal = createHabitScreen<'Journal'>(JournalScreen);
const HealthTimeline = createHabitScreen<'HealthTimeline'>(HealthTimelineScreen);
const EditHabit = createHabitScreen<'EditHabit'>(EditHabitScreen);
const Sos = createHabitScreen<'Sos'>(SosScreen);
const JournalEntry = createHabitScreen<'JournalEntry'>(JournalEntryScreen);
const ShareCard = createHabitScreen<'ShareCard'>(ShareCardScreen);

/** Every screen uses the card presentation, because a native modal would draw above the lock screen. */
export function RootNavigator(): ReactElement {
  const shouldReduceMotion = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: shouldReduceMotion ? 'fade' : 'default',
        // Swiping back starts at the edge only, because the calendar and the chart use horizontal drags.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="HabitDetail" component={HabitDetail} />
      <Stack.Screen name="Calendar" component={Calendar} />
      <Stack.Screen name="Milestones" component={Milestones} />
      <Stack.Screen name="StreakChart" component={StreakChart} />
      <Stack.Screen name="Triggers" component={Triggers} />
      <Stack.Screen name="Journal" component={Journal} />
      <Stack.Screen name="HealthTimeline" component={HealthTimeline} />
      <Stack.Screen name="Currency" component={CurrencyScreen} />
      <Stack.Screen name="ArchivedHabits" component={ArchivedHabitsScreen} />
      <Stack.Screen name="Helplines" component={HelplinesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group
        screenOptions={{ animation: shouldReduceMotion ? 'fade' : 'fade_from_bottom', gestureEnabled: false }}
      >
        <Stack.Screen name="NewHabit" component={NewHabitScreen} />
        <Stack.Screen name="EditHabit" component={EditHabit} />
        <Stack.Screen name="Sos" component={Sos} />
        <Stack.Screen name="JournalEntry" component={JournalEntry} />
        <Stack.Screen name="ShareCard" component={ShareCard} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

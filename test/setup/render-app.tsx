import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app';
import { markMilestonesSeen } from '@/domain/edits/milestone-edits';
import type { AppData, Habit } from '@/domain/schemas';
import { readTimestamp } from '@/services/read-timestamp';
import { createAppDataRepository } from '@/storage/app-data-repository';

import { advanceTimers, openHabit } from './user-actions';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from '../fakes/fake-services';
import { buildAppData, buildHabit } from '../fixtures/builders';

interface RenderAppOptions extends FakeServicesOptions {
  /** The stored data at launch. Omit it for a fresh install. */
  appData?: AppData;
  /** By default, milestones that are reached at launch are stored as seen, so no celebration covers the screen. */
  hasUnseenMilestones?: boolean;
  /** Pass services that were configured before launch. `now` and `locale` are then ignored. */
  services?: FakeServices;
}

async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTimers();
}

/** Renders the real app, store and navigation over fake services. */
export async function renderApp({ appData, hasUnseenMilestones = false, ...options }: RenderAppOptions = {}) {
  const services = options.services ?? createFakeServices(options);
  if (appData) {
    const now = readTimestamp(services.clock);
    const habitsToMark = hasUnseenMilestones ? [] : appData.habits;
    const storedAppData = habitsToMark.reduce(
      (data, { id }) => markMilestonesSeen(data, { habitId: id, now }),
      appData,
    );
    await createAppDataRepository(services.keyValueStore).saveAppData(storedAppData);
  }
  await launchApp(services);

  const setActivity = async (activity: 'active' | 'inactive' | 'background') => {
    await act(async () => services.appLifecycle.setActivity(activity));
    await advanceTimers();
  };

  return {
    services,
    setActivity,
    /** Returns what a reload would read. */
    async loadStoredAppData() {
      const storedAppData = await createAppDataRepository(services.keyValueStore).loadAppData();
      if (!storedAppData) throw new Error('The key-value store holds no app data');
      return storedAppData;
    },
    async relaunch() {
      screen.unmount();
      await launchApp(services);
    },
    /** Sends the app to the background and returns to it at `timestamp`. */
    async resumeAt(timestamp: string) {
      await setActivity('background');
      jest.setSystemTime(Date.parse(timestamp));
      await setActivity('active');
    },
  };
}

/** Renders the app with one habit, by default 10 days old, and the given records or settings. */
export function renderHabit(
  habit: Partial<Habit> = {},
  records: Parameters<typeof buildAppData>[0] = {},
  options: RenderAppOptions = {},
) {
  return renderApp({ appData: buildAppData({ habits: [buildHabit(habit)], ...records }), ...options });
}

/** Like `renderHabit`, and opens Habit Detail. */
export async function renderHabitDetail(...parameters: Parameters<typeof renderHabit>) {
  const app = await renderHabit(...parameters);
  await openHabit(parameters[0]?.name);
  return app;
}

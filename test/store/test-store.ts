import { createAppDataRepository } from '@/storage/app-data-repository';
import { createAppStore } from '@/store/create-app-store';

import { createFakeServices } from '../fakes/fake-services';
import { buildAppData, buildHabit, createUniqueId } from '../fixtures/builders';

/** A quit habit with `DEFAULT_HABIT_ID` and a cut-back habit, both 10 days old. */
export function buildTwoHabitAppData() {
  return buildAppData({
    habits: [buildHabit({ dailyCost: 5 }), buildHabit({ id: createUniqueId(), mode: 'cutback', dailyCost: 4 })],
  });
}

/** Creates the real store and repository over fake services, without rendering. */
export function createTestStore(storedAppData = buildTwoHabitAppData(), services = createFakeServices()) {
  const repository = createAppDataRepository(services.keyValueStore);
  return { services, repository, store: createAppStore({ services, repository, storedAppData }) };
}

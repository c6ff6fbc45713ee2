import { createFakeKeyValueStore } from '../../../test/fakes/fake-key-value-store';
import { createSampleAppData } from '../../../test/fixtures/sample-app-data';
import { createAppDataRepository } from '../app-data-repository';

it('loads saved data in a new repository', async () => {
  const store = createFakeKeyValueStore();
  await createAppDataRepository(store).saveAppData(createSampleAppData());
  expect(await createAppDataRepository(store).loadAppData()).toEqual(createSampleAppData());
});

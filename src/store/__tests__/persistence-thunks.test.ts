import { buildAppData, buildUrge } from '../../../test/fixtures/builders';
import { createTestStore } from '../../../test/store/test-store';
import { logUrge } from '../data-slice';
import { importAppData, saveLatestAppData } from '../persistence-thunks';
import { selectAppData } from '../selectors';

it('collapses waiting saves into one write', async () => {
  const { store, repository } = createTestStore();
  const saveAppData = jest.spyOn(repository, 'saveAppData');

  for (let index = 0; index < 5; index++) store.dispatch(logUrge({ urge: buildUrge() }));
  await store.dispatch(saveLatestAppData());

  expect(saveAppData.mock.calls.map(([{ urges }]) => urges.length)).toEqual([5]);
});

it('leaves the store unchanged when the commit of an import fails', async () => {
  const { store, services } = createTestStore();
  const expectedAppData = selectAppData(store.getState());
  services.keyValueStore.failWrites();

  await expect(store.dispatch(importAppData(buildAppData()))).rejects.toThrow();

  expect(selectAppData(store.getState())).toBe(expectedAppData);
});

it('does not overwrite an import with an edit that was waiting to be saved', async () => {
  const { store, repository } = createTestStore();
  const importedAppData = buildAppData();

  const importResult = store.dispatch(importAppData(importedAppData));
  store.dispatch(logUrge({ urge: buildUrge() }));
  await importResult;
  await store.dispatch(saveLatestAppData());

  expect(await repository.loadAppData()).toEqual(importedAppData);
});

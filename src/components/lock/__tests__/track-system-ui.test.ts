import type { View } from 'react-native';

import type { Services } from '@/services/services';
import { applyLockEvent } from '@/store/lock-slice';

import { createFakeServices } from '../../../../test/fakes/fake-services';
import { trackSystemUi } from '../track-system-ui';

const EXPECTED_CALLS = [[applyLockEvent({ type: 'systemUiOpened' })], [applyLockEvent({ type: 'systemUiClosed' })]];

it.each<[string, (services: Services) => Promise<unknown>]>([
  [
    'shareTextFile',
    ({ fileExporter }) => fileExporter.shareTextFile({ name: 'a.csv', mimeType: 'text/csv', text: '' }),
  ],
  ['pickFile', ({ fileImporter }) => fileImporter.pickFile()],
  ['shareView', ({ imageSharer }) => imageSharer.shareView({} as View, { width: 1, height: 1 })],
])('reports the start and end of %s', async (_, callService) => {
  const dispatch = jest.fn();

  await callService(trackSystemUi(createFakeServices(), dispatch));

  expect(dispatch.mock.calls).toEqual(EXPECTED_CALLS);
});

it('reports the end of a call that rejects', async () => {
  const dispatch = jest.fn();
  const services = createFakeServices();
  services.fileImporter.pickFile.mockRejectedValue(new Error('Picker failed'));

  await expect(trackSystemUi(services, dispatch).fileImporter.pickFile()).rejects.toThrow('Picker failed');

  expect(dispatch.mock.calls).toEqual(EXPECTED_CALLS);
});

import { Platform } from 'react-native';

import { nativeSurfaces } from '../../../../modules/native-surfaces';
import { deviceEventQueue } from '../event-queue';
import { deviceSnapshotPublisher } from '../snapshot-publisher';

jest.mock('../../../../modules/native-surfaces', () => ({
  nativeSurfaces: {
    publishSnapshot: jest.fn(),
    readEvents: jest.fn(),
    deleteEvents: jest.fn(),
    addListener: jest.fn(),
  },
}));

const isIos = Platform.OS === 'ios';

it('passes the snapshot to the native module and propagates its failure', async () => {
  jest.mocked(nativeSurfaces.publishSnapshot).mockRejectedValue(new Error('Container unavailable'));
  await expect(deviceSnapshotPublisher.publishSnapshot('{}')).rejects.toThrow('Container unavailable');
  expect(nativeSurfaces.publishSnapshot).toHaveBeenCalledWith('{}');
});

it('reads events only on iOS', async () => {
  const files = [{ fileName: 'event.json', json: '{}' }];
  jest.mocked(nativeSurfaces.readEvents).mockResolvedValue(files);
  expect(await deviceEventQueue.readEvents()).toEqual(isIos ? files : []);
});

it('deletes events only on iOS', async () => {
  await deviceEventQueue.deleteEvents(['event.json']);
  expect(jest.mocked(nativeSurfaces.deleteEvents).mock.calls).toEqual(isIos ? [[['event.json']]] : []);
});

it('adds and removes a native listener only on iOS', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  jest.mocked(nativeSurfaces.addListener).mockReturnValue({ remove });

  deviceEventQueue.subscribe(listener)();

  expect(jest.mocked(nativeSurfaces.addListener).mock.calls).toEqual(isIos ? [['onEventQueued', listener]] : []);
  expect(remove).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

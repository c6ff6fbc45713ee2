import { nativeSurfaces } from '../../../modules/native-surfaces';
import type { SnapshotPublisher } from '../services';

export const deviceSnapshotPublisher: SnapshotPublisher = {
  publishSnapshot: (snapshotJson) => nativeSurfaces.publishSnapshot(snapshotJson),
};

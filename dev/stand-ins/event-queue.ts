import type { EventQueue, QueuedEventFile } from '@/services/services';

import { createEmitter } from './emitter';

export interface MemoryEventQueue extends EventQueue {
  addEvent(file: QueuedEventFile): void;
}

export function createMemoryEventQueue(): MemoryEventQueue {
  const emitter = createEmitter();
  let files: QueuedEventFile[] = [];
  return {
    subscribe: emitter.subscribe,
    readEvents: async () => files,
    async deleteEvents(fileNames) {
      files = files.filter(({ fileName }) => !fileNames.includes(fileName));
    },
    addEvent(file) {
      files = [...files, file];
      emitter.emit();
    },
  };
}

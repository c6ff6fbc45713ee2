import * as z from 'zod';

import { clampTimestamp } from './record-time';
import { resetSchema, type AppData, type Reset } from './schemas';
import { createTimestamp, type Timestamp } from './time/timestamp';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
/** Leaves room for the UTC offset within the four-digit years of a `Timestamp`. */
const MAX_EPOCH_MS = Date.UTC(9999, 0);

const queuedEventSchema = resetSchema.pick({ id: true, habitId: true }).extend({
  atMs: z.int().min(0).max(MAX_EPOCH_MS),
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  source: resetSchema.shape.source.extract(['shortcut', 'watch']),
});

/** A reset logged by voice or on the watch, in the format written by QueuedEvent.swift. */
export type QueuedEvent = z.infer<typeof queuedEventSchema>;

/** Returns null when `json` is malformed. */
export function parseQueuedEvent(json: string): QueuedEvent | null {
  try {
    return queuedEventSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/**
 * Returns the resets to log for `events`, oldest first. The event id becomes the reset id, so an event that is already
 * a reset yields none. Neither does one whose habit is deleted.
 */
export function createResetsFromEvents(events: readonly QueuedEvent[], appData: AppData, now: Timestamp): Reset[] {
  const newEventById = new Map(events.map((event) => [event.id, event]));
  for (const { id } of appData.resets) newEventById.delete(id);
  return [...newEventById.values()]
    .sort((first, second) => first.atMs - second.atMs)
    .flatMap(({ id, habitId, atMs, utcOffsetMinutes, source }) => {
      const habit = appData.habits.find((candidate) => candidate.id === habitId);
      if (!habit) return [];
      const at = clampTimestamp(createTimestamp(atMs, utcOffsetMinutes), habit.startAt, now);
      return [{ id, habitId, at, triggers: [], note: null, source }];
    });
}

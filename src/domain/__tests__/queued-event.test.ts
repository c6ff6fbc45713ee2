import { buildAppData, buildHabit, buildReset, createUniqueId, NOW } from '../../../test/fixtures/builders';
import eventV1 from '../../../test/fixtures/queued-event-v1.json';
import { createResetsFromEvents, parseQueuedEvent } from '../queued-event';
import { resetSchema } from '../schemas';

const habit = buildHabit();
const appData = buildAppData({ habits: [habit] });

describe('parseQueuedEvent', () => {
  it('accepts the fixture that Swift encodes', () => {
    expect(parseQueuedEvent(JSON.stringify(eventV1))).toEqual(eventV1);
  });

  it.each(['', '{"id":', 'null', '[]'])('returns null for the text %j', (json) => {
    expect(parseQueuedEvent(json)).toBeNull();
  });

  it.each([
    { id: 'not-a-uuid' },
    { habitId: undefined },
    { atMs: '2027-01-09' },
    { atMs: -1 },
    { atMs: Number.MAX_SAFE_INTEGER },
    { utcOffsetMinutes: 1440 },
    { utcOffsetMinutes: 0.5 },
    { source: 'app' },
  ])('returns null for %j', (overrides) => {
    expect(parseQueuedEvent(JSON.stringify({ ...eventV1, ...overrides }))).toBeNull();
  });
});

describe('createResetsFromEvents', () => {
  it('keeps the id, source, instant and UTC offset of the event', () => {
    expect(createResetsFromEvents([eventV1], appData, NOW)).toEqual([
      {
        id: eventV1.id,
        habitId: habit.id,
        at: '2027-01-09T23:59:00.250-05:00',
        triggers: [],
        note: null,
        source: 'shortcut',
      },
    ]);
  });

  it.each([
    ['before the start to the start', 0, habit.startAt],
    ['in the future to now', Date.UTC(9999, 0), NOW],
  ])('clamps an instant %s', (_, atMs, expectedAt) => {
    const [reset] = createResetsFromEvents([{ ...eventV1, atMs, utcOffsetMinutes: 840 }], appData, NOW);
    expect(resetSchema.parse(reset).at).toBe(expectedAt);
  });

  it('skips an event that is already a reset', () => {
    const mergedAppData = { ...appData, resets: [buildReset({ id: eventV1.id })] };
    expect(createResetsFromEvents([eventV1], mergedAppData, NOW)).toEqual([]);
  });

  it('returns one reset for a duplicated event', () => {
    expect(createResetsFromEvents([eventV1, eventV1], appData, NOW)).toHaveLength(1);
  });

  it('skips only the event whose habit is deleted', () => {
    const orphanEvent = { ...eventV1, id: createUniqueId(), habitId: createUniqueId() };
    expect(createResetsFromEvents([orphanEvent, eventV1], appData, NOW)).toMatchObject([{ id: eventV1.id }]);
  });

  it('keeps the event of an archived habit', () => {
    const archivedAppData = buildAppData({ habits: [buildHabit({ archived: true })] });
    expect(createResetsFromEvents([eventV1], archivedAppData, NOW)).toHaveLength(1);
  });

  it('orders the resets by instant', () => {
    const earlierEvent = { ...eventV1, id: createUniqueId(), atMs: eventV1.atMs - 1 };
    const resets = createResetsFromEvents([eventV1, earlierEvent], appData, NOW);
    expect(resets.map(({ id }) => id)).toEqual([earlierEvent.id, eventV1.id]);
  });
});

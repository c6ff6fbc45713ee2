import fc from 'fast-check';

import { planChunks } from '../chunks';

const createRecords = (length) => Array.from({ length }, (_, index) => ({ index }));
const assignKeys = (chunks) => chunks.map(({ records }, index) => ({ key: `chunk:${index}`, records }));
const getRecordCounts = (chunks) => chunks.map(({ records }) => records.length);

describe('planChunks', () => {
  it.each([
    ['useLogs', 0, []],
    ['useLogs', 500, [500]],
    ['useLogs', 1001, [500, 500, 1]],
    ['journalEntries', 120, [50, 50, 20]],
  ])('splits %s with %i records into %j', (collectionName, recordCount, expectedCounts) => {
    expect(getRecordCounts(planChunks(collectionName, createRecords(recordCount), []))).toEqual(expectedCounts);
  });

  it('appends to the last chunk while it has capacity', () => {
    const records = createRecords(510);
    const chunks = planChunks('useLogs', [...records, {}], assignKeys(planChunks('useLogs', records, [])));

    expect(chunks.map(({ key, records }) => [key, records.length])).toEqual([
      ['chunk:0', 500],
      [undefined, 11],
    ]);
  });

  it('splits a chunk whose JSON could exceed the row limit', () => {
    const records = Array.from({ length: 4 }, () => ({ text: '語'.repeat(250_000) }));

    expect(getRecordCounts(planChunks('habits', records, []))).toEqual([2, 2]);
  });

  it('keeps order, the size limit and a bounded chunk count through any sequence of splices', () => {
    const spliceArbitrary = fc.tuple(fc.nat(300), fc.nat(70), fc.nat(70));
    const property = fc.property(fc.array(spliceArbitrary, { maxLength: 30, size: 'max' }), (splices) => {
      let recordCount = 300;
      let records = createRecords(recordCount);
      let storedChunks = assignKeys(planChunks('journalEntries', records, []));

      for (const [startIndex, deleteCount, insertCount] of splices) {
        const insertedRecords = Array.from({ length: insertCount }, () => ({ index: recordCount++ }));
        records = records.toSpliced(startIndex, deleteCount, ...insertedRecords);
        const chunks = planChunks('journalEntries', records, storedChunks);
        const storedRecords = chunks.flatMap(({ key, json }) =>
          key ? storedChunks.find((chunk) => chunk.key === key).records : JSON.parse(json),
        );

        expect(JSON.stringify(storedRecords)).toBe(JSON.stringify(records));
        expect(Math.max(...getRecordCounts(chunks))).toBeLessThanOrEqual(50);
        expect(chunks.length).toBeLessThanOrEqual((2 * records.length) / 50 + 1);
        storedChunks = assignKeys(chunks);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

interface RecordStore<Item> {
  getRecord(ref: string): Item | undefined;
  listRecords(): Item[];
  saveRecord(record: Item): Item;
}

/** Persists records in a JSON Lines file. The last line for a `ref` is its current version. */
export function openRecordStore<Item extends { ref: string }>(filePath: string): RecordStore<Item> {
  mkdirSync(dirname(filePath), { recursive: true });
  const lines = readFileSync(filePath, { encoding: 'utf8', flag: 'a+' }).split('\n');
  const versions = lines.filter(Boolean).map((line) => JSON.parse(line) as Item);
  const records = new Map(versions.map((record) => [record.ref, record]));

  return {
    getRecord: (ref) => records.get(ref),
    listRecords: () => [...records.values()],
    saveRecord(record) {
      appendFileSync(filePath, `${JSON.stringify(record)}\n`);
      records.set(record.ref, record);
      return record;
    },
  };
}

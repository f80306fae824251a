import { appendFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openSpool } from '~forwarder/spool';

const log = { warn: jest.fn() };
let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'spool-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const open = (maxBytes = Infinity) => openSpool(folder, maxBytes, log);
const numbered = (count, from = 0) =>
  Array.from({ length: count }, (_, at) => ({ topic: 'a\nb', payload: String(from + at) }));

function takeAll(spool) {
  const messages = [];
  for (let batch; (batch = spool.oldest()); batch.done()) messages.push(...batch.messages);
  return messages;
}

test('gives everything back in order after a crash, and then leaves no files', () => {
  const messages = numbered(11_500);
  messages.forEach(open().add);

  expect(takeAll(open())).toEqual(messages);
  expect(readdirSync(folder)).toEqual([]);
});

test('keeps a batch until it is done, apart from what arrives meanwhile', () => {
  const spool = open();
  numbered(2).forEach(spool.add);
  spool.oldest();
  numbered(1, 2).forEach(spool.add);

  const retried = spool.oldest();
  retried.done();

  expect(retried.messages).toEqual(numbered(2));
  expect(takeAll(spool)).toEqual(numbered(1, 2));
});

test('a line cut short by a power cut costs only itself', () => {
  numbered(2).forEach(open().add);
  appendFileSync(join(folder, '1.jsonl'), '\n{"topic":"a","pay\0\0');
  const spool = open();
  numbered(1, 2).forEach(spool.add);

  expect(takeAll(spool)).toEqual(numbered(3));
});

test('a full spool drops its oldest messages, and says so', () => {
  const spool = open(80_000);
  numbered(5000).forEach(spool.add);

  expect(takeAll(spool)).toEqual(numbered(2000, 3000));
  expect(log.warn).toHaveBeenCalledWith(expect.stringContaining('full'));
});

import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FileStorage } from './FileStorage';

let directory: string;
let path: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'launchtally-'));
  path = join(directory, 'state.json');
});

afterEach(() => rmSync(directory, { recursive: true }));

it('saves a file that only its owner can read', () => {
  new FileStorage(path).saveFile();

  expect(statSync(path).mode.toString(8)).toBe('100600');
});

it('opens an empty file as empty storage', async () => {
  writeFileSync(path, '');

  expect(await new FileStorage(path).getAllKeys()).toEqual([]);
});

it('refuses a file with other content', () => {
  writeFileSync(path, '{"name":"launchtally"}');

  expect(() => new FileStorage(path)).toThrow('is not a state file');
});

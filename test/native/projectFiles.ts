import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const LIBRARY_DIRECTORY = 'modules/launchtally-native';

/** Returns sorted paths relative to the project root, subdirectories included. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.join(directory, fileName))
    .sort();
}

export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

export function runReactNativeCli(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export const APP = path.join(import.meta.dirname, '../../app');

export const inApp = (...parts) => path.resolve(APP, ...parts);

export const inLibrary = (name, ...parts) => inApp('../node_modules', name, ...parts);

export const read = (...parts) => readFileSync(inApp(...parts), 'utf8');

export const readJson = (...parts) => JSON.parse(read(...parts));

/** The first group of each match. Finding none fails, so that a rewritten file cannot pass unread. */
export function findAll(text, pattern) {
  const found = [...text.matchAll(pattern)].map(match => match[1]);
  if (found.length === 0) {
    throw new Error(`Nothing matches ${pattern}`);
  }
  return found;
}

export const run = (program, ...args) =>
  execFileSync(program, args, {cwd: APP, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity});

export const reactNative = (...args) =>
  run(process.execPath, inLibrary('react-native/cli.js'), ...args);

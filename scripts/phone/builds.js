// The steps of a phone build that need no SDK. Each returns what it checked, or throws.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {APP, inLibrary, reactNative, readJson, run} from './tools.js';

const libraries = Object.keys(readJson('package.json').dependencies);

const isNative = name =>
  existsSync(inLibrary(name, 'android')) ||
  readdirSync(inLibrary(name)).some(file => file.endsWith('.podspec'));

export function autolinking() {
  const {dependencies} = JSON.parse(reactNative('config'));
  const native = libraries.filter(name => name !== 'react-native' && isNative(name));
  // Its android/ holds a sample app. The library is JavaScript alone.
  const expected = native.filter(name => name !== 'react-native-calendars');
  for (const name of expected) {
    const {android, ios} = dependencies[name]?.platforms ?? {};
    assert(android?.packageInstance, `${name} does not link on Android`);
    assert(ios?.podspecPath, `${name} does not link on iOS`);
  }
  return `${expected.length} native libraries link on Android and iOS`;
}

export function codegen(folder) {
  const script = inLibrary('react-native/scripts/generate-codegen-artifacts.js');
  const log = run(process.execPath, script, '-p', APP, '-t', 'all', '-o', folder, '-f');
  const specs = libraries.flatMap(
    name => readJson(inLibrary(name, 'package.json')).codegenConfig?.name ?? [],
  );
  specs.forEach(spec => assert(log.includes(`Processing ${spec}`), `Codegen passed over ${spec}`));
  return `${specs.length} specs pass for Android and iOS`;
}

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

export function bundle(platform, folder) {
  const script = path.join(folder, `${platform}.js`);
  const bytecode = path.join(folder, `${platform}.hbc`);
  reactNative(
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', script, '--assets-dest', path.join(folder, platform)],
  );
  run(
    inLibrary('hermes-compiler/hermesc', HERMESC),
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  );
  return `compiles to ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

// Checks as much of the phone apps as can be checked without Apple's or Google's SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {autolinking, bundle, codegen} from './builds.js';
import {androidResources, gradlePaths, names, permissions, xcodePaths} from './projects.js';

const folder = mkdtempSync(path.join(tmpdir(), 'workplace-phone-'));

const CHECKS = {
  Gradle: gradlePaths,
  'Android resources': androidResources,
  'Podfile and Xcode': xcodePaths,
  Permissions: permissions,
  Names: names,
  Autolinking: autolinking,
  Codegen: () => codegen(folder),
  'Android release bundle': () => bundle('android', folder),
  'iOS release bundle': () => bundle('ios', folder),
};

for (const [name, check] of Object.entries(CHECKS)) {
  try {
    process.stdout.write(`ok    ${name}: ${check()}\n`);
  } catch (error) {
    process.stderr.write(`FAIL  ${name}: ${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}
rmSync(folder, {recursive: true});

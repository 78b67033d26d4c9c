// Checks of android/ and ios/ by reading them. Each returns what it checked, or throws.
import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {APP, findAll, inApp, inLibrary, read, readJson} from './tools.js';

const ANDROID = 'android/app/src/main';
const manifest = read(ANDROID, 'AndroidManifest.xml');
const podfile = read('ios/Podfile');
const plist = read('ios/Workplace/Info.plist');
const xcodeProject = read('ios/Workplace.xcodeproj/project.pbxproj');

function allExist(paths) {
  const missing = paths.filter(file => !existsSync(file));
  assert.deepEqual(missing, [], `Missing: ${missing.join(', ')}`);
  return `${new Set(paths).size} paths exist`;
}

export function gradlePaths() {
  const named = ['android/settings.gradle', 'android/app/build.gradle'].flatMap(file =>
    findAll(read(file), /(?:includeBuild|file)\(["']([^"']+)["']\)/g).map(name =>
      inApp(path.dirname(file), name),
    ),
  );
  const hermesc = findAll(read('android/app/build.gradle'), /hermesCommand = file\("(.+?)"\)/g);
  return allExist([...named, inApp('android/app', hermesc[0], 'linux64-bin/hermesc')]);
}

export function androidResources() {
  const defined = readdirSync(inApp(ANDROID, 'res')).flatMap(folder =>
    readdirSync(inApp(ANDROID, 'res', folder)).map(file => ({
      type: folder.split('-')[0],
      name: path.parse(file).name,
      text: file.endsWith('.xml') ? read(ANDROID, 'res', folder, file) : '',
    })),
  );
  const known = defined.flatMap(({type, name, text}) =>
    type === 'values'
      ? findAll(text, /<((?:color|string|style) name="\w+)"/g).map(tag =>
          tag.replace(' name="', '/'),
        )
      : `${type}/${name}`,
  );
  const texts = [manifest, ...defined.map(({text}) => text)].join();
  const notifications = read('src/services/device/notifications.ts');
  const used = new Set([
    // Those named abc_ come with AppCompat.
    ...findAll(texts, /["'>]@(\w+\/(?!abc_)\w+)/g),
    ...findAll(notifications, /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ]);
  used.forEach(name => assert(known.includes(name), `Android has no resource ${name}`));
  return `${used.size} resources exist`;
}

export function xcodePaths() {
  const {resolve} = createRequire(inApp('ios/Podfile'));
  const scripts = findAll(xcodeProject, /\$REACT_NATIVE_PATH\/([\w/.-]+)/g);
  const assets = inApp('ios/Workplace/Images.xcassets');
  return allExist([
    ...findAll(podfile, /^node_require\('(.+)'\)/gm).map(script => resolve(script)),
    ...findAll(xcodeProject, /REACT_NATIVE_PATH = "\$\{PODS_ROOT\}\/(.+)";/g).flatMap(folder =>
      scripts.map(script => inApp('ios/Pods', folder, script)),
    ),
    ...findAll(xcodeProject, /(?:path|INFOPLIST_FILE) = "?(Workplace\/[^";]+)/g).map(file =>
      inApp('ios', file),
    ),
    ...readdirSync(assets)
      .filter(set => /\.(appicon|image)set$/.test(set))
      .flatMap(set =>
        readJson(assets, set, 'Contents.json').images.map(({filename}) =>
          path.join(assets, set, filename),
        ),
      ),
    ...findAll(plist, /<string>(\w+\.ttf)</g).map(font =>
      inLibrary('@react-native-vector-icons/material-design-icons/fonts', font),
    ),
  ]);
}

/** A permission that the app asks for but does not declare is refused on Android and a crash on iOS. */
export function permissions() {
  const asked = read('src/services/device/permissions.ts');
  const android = findAll(asked, /\bANDROID\.(\w+)/g);
  for (const name of android) {
    assert(manifest.includes(`"android.permission.${name}" />`), `The manifest lacks ${name}`);
  }
  const handlers = findAll(asked, /\bIOS\.(\w+)/g).map(name =>
    name.toLowerCase().replace(/(?:^|_)(\w)/g, (_, letter) => letter.toUpperCase()),
  );
  const texts = findAll(plist, /<key>(NS\w+UsageDescription)<\/key>\s*<string>\S[^<]+</g);
  for (const name of handlers) {
    assert(podfile.includes(`'${name}'`), `setup_permissions lacks ${name}`);
    assert(texts.includes(`NS${name}UsageDescription`), `Info.plist has no text for ${name}`);
  }
  for (const language of ['en', 'zh-Hans']) {
    const strings = read(`ios/Workplace/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(findAll(strings, /^"(NS\w+)" = ".+";$/gm), texts);
  }
  return `${android.length} on Android, ${handlers.length} on iOS, ${texts.length} usage texts in both languages`;
}

export function names() {
  const {name} = readJson(APP, 'app.json');
  const activity = read(ANDROID, 'java/app/workplace/attendance/MainActivity.kt');
  assert(activity.includes(`= "${name}"`), `MainActivity does not start ${name}`);
  assert(read('ios/Workplace/AppDelegate.swift').includes(`withModuleName: "${name}"`));
  const [scheme] = findAll(read('src/links.ts'), /prefixes: \['(\w+):/g);
  assert(manifest.includes(`android:scheme="${scheme}"`), `Android does not open ${scheme}://`);
  assert(plist.includes(`<string>${scheme}</string>`), `iOS does not open ${scheme}://`);
  return `both start ${name} and open ${scheme}://`;
}

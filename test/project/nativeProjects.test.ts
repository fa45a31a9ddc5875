import { existsSync, readFileSync } from 'node:fs';

const read = (path) => readFileSync(path, 'utf8');

const MAIN = 'android/app/src/main/AndroidManifest.xml';
const RELEASE = 'android/app/src/release/AndroidManifest.xml';

function permissions(manifest) {
  const tags = read(manifest).match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: /permission\.(\w+)/.exec(tag)[1],
    isRemoval: tag.includes('tools:node="remove"'),
  }));
}

test('a release build may use the microphone and stay awake, and nothing else', () => {
  const libraries = Object.keys(JSON.parse(read('package-lock.json')).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const asked = new Set([MAIN, RELEASE, ...libraries].flatMap(permissions).map(({ name }) => name));
  const removed = permissions(RELEASE).flatMap(({ name, isRemoval }) => (isRemoval ? name : []));

  expect(removed).toEqual(expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE']));
  expect([...asked].filter((name) => !removed.includes(name))).toEqual([
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ]);
});

test('Android does not copy the log to the cloud', () => {
  expect(read(MAIN)).toContain('android:allowBackup="false"');
});

test('the version in About is the version of both native projects', () => {
  const { version } = JSON.parse(read('app.json')).expo;
  expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(read('ios/Canebook/Info.plist')).toContain(`<string>${version}</string>`);
});

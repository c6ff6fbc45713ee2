const { AndroidConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { it } = require('node:test');

const { listAutolinkedModules } = require('./native-project');

const { readAndroidManifestAsync, getMainActivityOrThrow } = AndroidConfig.Manifest;

const MODULE_SOURCE_DIRECTORY = 'modules/native-surfaces/android/src/main';
const EXPECTED_RELEASE_PERMISSIONS = ['DETECT_SCREEN_CAPTURE', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'];

function listPermissions(manifests, isRemoved) {
  return manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

/** Follows the manifest merger: a permission is granted when one manifest declares it and none removes it. */
function listGrantedPermissions(manifests) {
  const removedPermissions = listPermissions(manifests, true);
  return [...new Set(listPermissions(manifests, false))].filter((name) => !removedPermissions.includes(name)).sort();
}

function readDependencyManifests(projectDirectory) {
  const { dependencies } = JSON.parse(fs.readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'));
  const manifestPaths = Object.keys(dependencies)
    .map((name) => path.join(projectDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

function defineAndroidChecks(projectDirectory, applicationId) {
  const readText = (file) => fs.readFileSync(path.join(projectDirectory, file), 'utf8');
  const readManifest = (directory) =>
    readAndroidManifestAsync(path.join(projectDirectory, directory, 'AndroidManifest.xml'));

  it('sets the application id', () => {
    assert.ok(readText('android/app/build.gradle').includes(`applicationId '${applicationId}'`));
  });

  it('grants a release build only the expected permissions, without INTERNET', async () => {
    const directories = ['android/app/src/release', 'android/app/src/main', MODULE_SOURCE_DIRECTORY];
    const ownManifests = await Promise.all(directories.map(readManifest));
    const manifests = [...ownManifests, ...(await readDependencyManifests(projectDirectory))];
    assert.deepEqual(listGrantedPermissions(manifests), EXPECTED_RELEASE_PERMISSIONS);
  });

  it('keeps INTERNET in a debug build, for Metro', async () => {
    const manifests = await Promise.all(['android/app/src/debug', 'android/app/src/main'].map(readManifest));
    assert.ok(listGrantedPermissions(manifests).includes('INTERNET'));
  });

  it('disables backup', async () => {
    const { manifest } = await readManifest('android/app/src/main');
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  it('raises the AsyncStorage limit', () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  });

  it('declares the deep-link scheme', async () => {
    const activity = getMainActivityOrThrow(await readManifest('android/app/src/main'));
    const intentData = activity['intent-filter'].flatMap(({ data }) => data ?? []);
    assert.ok(intentData.some(({ $ }) => $['android:scheme'] === 'daymark'));
  });

  it('autolinks the module', () => {
    const modules = listAutolinkedModules(projectDirectory, 'android');
    const surfaces = modules.find(({ packageName }) => packageName === 'native-surfaces');
    assert.equal(surfaces.projects[0].modules[0].classifier, 'com.daymark.surfaces.NativeSurfacesModule');
  });

  it('declares an unexported widget receiver whose class and metadata exist', async () => {
    const [receiver] = (await readManifest(MODULE_SOURCE_DIRECTORY)).manifest.application[0].receiver;
    const classPath = receiver.$['android:name'].replaceAll('.', '/');
    const metadataPath = receiver['meta-data'][0].$['android:resource'].replace('@', '');
    assert.equal(receiver.$['android:exported'], 'false');
    assert.equal(receiver['intent-filter'][0].action[0].$['android:name'], 'android.appwidget.action.APPWIDGET_UPDATE');
    assert.match(readText(`${MODULE_SOURCE_DIRECTORY}/java/${classPath}.kt`), /: AppWidgetProvider\(\)/);
    assert.match(readText(`${MODULE_SOURCE_DIRECTORY}/res/${metadataPath}.xml`), /<appwidget-provider/);
  });

  it('defines every resource that the widget references', () => {
    const sourceDirectory = path.join(projectDirectory, MODULE_SOURCE_DIRECTORY);
    const files = fs.readdirSync(sourceDirectory, { recursive: true }).filter((file) => /\.(kt|xml)$/.test(file));
    const source = files.map((file) => fs.readFileSync(path.join(sourceDirectory, file), 'utf8')).join('\n');
    const listMatches = (pattern) => [...source.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
    const definitions = [
      ...files.map((file) => `${path.basename(path.dirname(file))}/${path.parse(file).name}`),
      ...listMatches(/@\+(id)\/(\w+)/g),
      ...listMatches(/<(\w+) name="([\w.]+)"/g),
    ];
    const references = [...listMatches(/(?<!\.)\bR\.(\w+)\.(\w+)/g), ...listMatches(/@(\w+)\/([\w.]+)/g)];
    const undefinedReferences = references.filter((reference) => !definitions.includes(reference));
    assert.deepEqual(undefinedReferences, []);
  });
}

module.exports = { defineAndroidChecks };

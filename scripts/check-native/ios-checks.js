const { XcodeProject } = require('@bacons/xcode');
const { default: plist } = require('@expo/plist');
const { IOSConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { it } = require('node:test');

const { listAutolinkedModules } = require('./native-project');

const IOS_17 = { IPHONEOS_DEPLOYMENT_TARGET: 17 };
const WATCHOS_10 = { WATCHOS_DEPLOYMENT_TARGET: 10 };

const EXPECTED_TARGETS = [
  { suffix: '', minimumOs: IOS_17, directories: [], embeds: ['DaymarkWatch.app', 'DaymarkWidget.appex'] },
  { suffix: '.widget', minimumOs: IOS_17, directories: ['widget'], embeds: [] },
  { suffix: '.watchkitapp', minimumOs: WATCHOS_10, directories: ['watch'], embeds: ['DaymarkComplication.appex'] },
  { suffix: '.watchkitapp.complication', minimumOs: WATCHOS_10, directories: ['watch-widget'], embeds: [] },
];

function listPhaseFileNames(target, phaseType) {
  return target.props.buildPhases
    .filter((phase) => phase.props.isa === phaseType)
    .flatMap((phase) => phase.props.files.map((file) => path.basename(file.props.fileRef.props.path)))
    .sort();
}

/** Returns the distinct values of the build setting `key` in the Debug and Release configurations. */
function listSettingValues(target, key) {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  return [...new Set(buildConfigurations.map(({ props }) => String(props.buildSettings[key])))];
}

function defineIosChecks(projectDirectory, applicationId) {
  const { targets } = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(projectDirectory)).rootObject.props;

  const getTarget = (suffix) => {
    const bundleId = applicationId + suffix;
    const target = targets.find((item) => listSettingValues(item, 'PRODUCT_BUNDLE_IDENTIFIER').join() === bundleId);
    assert.ok(target, `Target not found: bundleId=${bundleId}`);
    return target;
  };
  const readPlist = (target, settingKey) => {
    const [relativePath] = listSettingValues(target, settingKey);
    return plist.parse(fs.readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8'));
  };

  it('has no other targets', () => {
    assert.equal(targets.length, EXPECTED_TARGETS.length);
  });

  it('writes a source map, which keeps debug information out of the bytecode', () => {
    assert.deepEqual(listSettingValues(getTarget(''), 'SOURCEMAP_FILE'), ['$(DERIVED_FILE_DIR)/main.jsbundle.map']);
  });

  for (const { suffix, minimumOs, directories, embeds } of EXPECTED_TARGETS) {
    it(`${applicationId}${suffix} has its deployment target, sources, App Group and embedded products`, () => {
      const target = getTarget(suffix);
      for (const [key, version] of Object.entries(minimumOs)) {
        assert.deepEqual(listSettingValues(target, key).map(Number), [version]);
      }
      const sourceDirectories = target.props.fileSystemSynchronizedGroups.map((group) => group.props.path);
      assert.deepEqual(sourceDirectories.sort(), ['_shared', ...directories]);
      const entitlements = readPlist(target, 'CODE_SIGN_ENTITLEMENTS');
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${applicationId}`]);
      assert.deepEqual(listPhaseFileNames(target, 'PBXCopyFilesBuildPhase'), embeds);
    });
  }

  // An exception excludes a file from a target that owns its group. The plugin writes one for each file of _shared/,
  // and they have no effect only because their paths do not resolve against the group.
  it('excludes no Swift file from a target that owns its directory', () => {
    const excludedPaths = targets
      .flatMap((target) => target.props.fileSystemSynchronizedGroups)
      .flatMap(({ props: group }) =>
        group.exceptions
          .flatMap((exceptionSet) => exceptionSet.props.membershipExceptions)
          .map((relativePath) => path.join(projectDirectory, 'targets', group.path, relativePath)),
      );
    assert.deepEqual(
      excludedPaths.filter((file) => file.endsWith('.swift') && fs.existsSync(file)),
      [],
    );
  });

  it('lists every bundle identifier suffix in AppGroup.swift', () => {
    const source = fs.readFileSync(path.join(projectDirectory, 'targets/_shared/AppGroup.swift'), 'utf8');
    for (const { suffix } of EXPECTED_TARGETS) assert.ok(source.includes(`"${suffix}"`), `Missing suffix: ${suffix}`);
  });

  it('pairs the watch app with the phone app', () => {
    const companionIds = listSettingValues(getTarget('.watchkitapp'), 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier');
    assert.deepEqual(companionIds, [applicationId]);
    assert.equal(readPlist(getTarget('.watchkitapp'), 'INFOPLIST_FILE').WKApplication, true);
  });

  it('generates the watch icon', () => {
    const iconDirectory = path.join(projectDirectory, 'targets/watch/Assets.xcassets/AppIcon.appiconset');
    assert.ok(fs.readdirSync(iconDirectory).some((fileName) => fileName.endsWith('.png')));
  });

  it('compiles the voice shortcuts into the main target', () => {
    const voiceFileNames = fs.readdirSync(path.join(projectDirectory, 'targets/voice'));
    const expectedFileNames = ['AppDelegate.swift', ...voiceFileNames.filter((name) => name.endsWith('.swift'))];
    assert.deepEqual(listPhaseFileNames(getTarget(''), 'PBXSourcesBuildPhase'), expectedFileNames.sort());
  });

  it('declares the Face ID usage and the deep-link scheme', () => {
    const infoPlist = readPlist(getTarget(''), 'INFOPLIST_FILE');
    assert.match(infoPlist.NSFaceIDUsageDescription, /^Daymark uses Face ID/);
    assert.ok(infoPlist.CFBundleURLTypes.some((urlType) => urlType.CFBundleURLSchemes.includes('daymark')));
  });

  it('autolinks the module and its app delegate subscriber', () => {
    const modules = listAutolinkedModules(projectDirectory, 'apple');
    const surfaces = modules.find(({ packageName }) => packageName === 'native-surfaces');
    assert.equal(surfaces.pods[0].podName, 'NativeSurfaces');
    assert.equal(surfaces.modules[0].class, 'NativeSurfacesModule');
    assert.deepEqual(surfaces.appDelegateSubscribers, ['NativeSurfacesAppDelegateSubscriber']);
  });
}

module.exports = { defineIosChecks };

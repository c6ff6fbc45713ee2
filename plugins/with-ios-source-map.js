const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/** With a source map file, Hermes leaves its debug information out of the bytecode, as it does on Android by default. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(project);
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      appTarget.buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations) {
      buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    }
    return modConfig;
  });
};

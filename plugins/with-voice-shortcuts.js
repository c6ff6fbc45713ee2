const { IOSConfig } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../targets/voice');

/** Copies targets/voice/ into the main iOS target. Siri does not find an `AppShortcutsProvider` in a pod. */
module.exports = function withVoiceShortcuts(config) {
  const fileNames = fs.readdirSync(SOURCE_DIRECTORY).filter((fileName) => fileName.endsWith('.swift'));
  return fileNames.reduce(
    (nextConfig, fileName) =>
      IOSConfig.XcodeProjectFile.withBuildSourceFile(nextConfig, {
        filePath: fileName,
        contents: fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
        overwrite: true,
      }),
    config,
  );
};

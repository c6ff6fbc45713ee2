const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins', 'targets'];

function runExpoBinary(binaryName, args, { cwd, env }) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${binaryName}`), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs `expo prebuild` on a temporary copy, which leaves the checkout's ios/ and android/ intact. Returns its path. */
function generateNativeProject(variantName) {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'daymark-native-'));
  for (const input of PREBUILD_INPUTS) {
    const options = { recursive: true, verbatimSymlinks: true };
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), options);
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runExpoBinary('cli', ['prebuild', '--no-install'], { cwd: projectDirectory, env: { APP_VARIANT: variantName } });
  return projectDirectory;
}

/** Returns the modules that Expo autolinking resolves for `platform`, which is `apple` or `android`. */
function listAutolinkedModules(projectDirectory, platform) {
  const json = runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json'], { cwd: projectDirectory });
  return JSON.parse(json).modules;
}

module.exports = { ROOT_DIRECTORY, generateNativeProject, listAutolinkedModules };

const fs = require('node:fs');
const { after, describe } = require('node:test');

const { defineAndroidChecks } = require('./android-checks');
const { defineIosChecks } = require('./ios-checks');
const { generateNativeProject } = require('./native-project');
const { defineSyntaxChecks } = require('./syntax-checks');

const VARIANTS = [
  { variantName: 'production', applicationId: 'com.daymark.app' },
  { variantName: 'development', applicationId: 'com.daymark.app.dev' },
];

describe('syntax', defineSyntaxChecks);

for (const { variantName, applicationId } of VARIANTS) {
  describe(`${variantName} variant`, () => {
    const projectDirectory = generateNativeProject(variantName);
    after(() => fs.rmSync(projectDirectory, { recursive: true }));

    describe('iOS', () => defineIosChecks(projectDirectory, applicationId));
    describe('Android', () => defineAndroidChecks(projectDirectory, applicationId));
  });
}

const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { it } = require('node:test');

const { ROOT_DIRECTORY } = require('./native-project');

const SOURCE_DIRECTORIES = ['modules', 'targets', 'test/swift'];
const LANGUAGES = [
  { language: 'swift', extension: '.swift', rootFiles: ['Package.swift'], invalidSources: ['let = 1', 'func f() {'] },
  { language: 'kotlin', extension: '.kt', rootFiles: [], invalidSources: ['val = 1', 'fun f() { g(1 }'] },
];

registerDynamicLanguage({ kotlin, swift });

function listSourceFiles(extension) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((file) => file.endsWith(extension))
      .map((file) => path.join(directory, file)),
  );
}

/** The parser recovers from an error with an ERROR node, or by inserting the missing token with no text. */
function listErrorLines(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

function defineSyntaxChecks() {
  for (const { language, extension, rootFiles, invalidSources } of LANGUAGES) {
    it(`detects invalid ${language}`, () => {
      for (const source of invalidSources) assert.deepEqual(listErrorLines(parse(language, source).root()), [1]);
    });

    const files = [...rootFiles, ...listSourceFiles(extension)];
    it(`parses all ${files.length} ${language} files`, () => {
      const errorLocations = files.flatMap((file) => {
        const source = fs.readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
        return listErrorLines(parse(language, source).root()).map((line) => `${file}:${line}`);
      });
      assert.deepEqual(errorLocations, []);
    });
  }
}

module.exports = { defineSyntaxChecks };

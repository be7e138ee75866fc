import {readFileSync} from 'node:fs';
import {parseSync, traverse} from '@babel/core';
import {listFiles} from '../../support/storedState';

const DATA_DIRECTORY = `${__dirname}/../../../src/data`;

// Android 8 (API 26) ships SQLite 3.18. Extend these lists only with what that version has.
// DEFERRED is absent on purpose: Android's API cannot roll back after a failed COMMIT.
const KEYWORDS = `ADD AFTER ALTER AND AS ASC BEGIN BETWEEN BY CASCADE CHECK COLUMN COMMIT CREATE
  DEFAULT DELETE DESC DISTINCT END EXISTS FROM GROUP IGNORE IN INDEX INSERT INTEGER INTO IS JOIN KEY
  LIKE LIMIT NEW NOT NULL OF OLD ON OR ORDER PRAGMA PRIMARY REAL REFERENCES ROLLBACK SELECT SET
  TABLE TEXT TRIGGER UNIQUE UPDATE VALUES WHEN WHERE`.split(/\s+/);
const FUNCTIONS = ['COUNT', 'MAX', 'instr', 'substr'];
const PRAGMAS = ['foreign_keys', 'secure_delete', 'user_version'];
const SUPPORTED_TOKENS = new Set([...KEYWORDS, ...FUNCTIONS, ...PRAGMAS]);

const SQL_FRAGMENT = new RegExp(`\\b(${KEYWORDS.join('|')})\\b|\\w\\(.*\\?|[=<>] \\?`);
// Matches newer syntax built from supported words, then keywords, function calls and pragmas.
const TOKEN =
  /DISTINCT FROM|->|\b(true|false|sqlite_schema)\b|\b[A-Z]{2,}\b|\w+(?=\()|(?<=PRAGMA )\w+/g;

const findUnsupportedTokens = sql =>
  (sql.match(TOKEN) ?? []).filter(token => !SUPPORTED_TOKENS.has(token));

const extractStringLiterals = path => {
  const literals = [];
  const options = {filename: path, configFile: false, parserOpts: {plugins: ['typescript']}};
  traverse(parseSync(readFileSync(path, 'utf8'), options), {
    StringLiteral: ({node}) => {
      literals.push(node.value);
    },
    TemplateLiteral: ({node}) => {
      literals.push(node.quasis.map(part => part.value.cooked).join(' '));
    },
  });
  return literals;
};

const sqlFragments = listFiles(DATA_DIRECTORY)
  .flatMap(path => extractStringLiterals(`${DATA_DIRECTORY}/${path}`))
  .filter(literal => SQL_FRAGMENT.test(literal));

test('the data layer uses only SQL that SQLite 3.18 supports', () => {
  expect(sqlFragments.length).toBeGreaterThan(50);
  expect(sqlFragments.flatMap(findUnsupportedTokens)).toEqual([]);
});

test('no statement uses UPDATE FROM, which needs SQLite 3.33', () => {
  expect(sqlFragments.filter(sql => /^UPDATE [^(]* FROM /.test(sql))).toEqual([]);
});

test.each([
  'INSERT INTO logo (id) VALUES (?) ON CONFLICT DO NOTHING',
  'DELETE FROM jobs RETURNING id',
  'SELECT COUNT(*) OVER () FROM jobs',
  'ALTER TABLE jobs DROP COLUMN notes',
  'ALTER TABLE jobs RENAME COLUMN notes TO remarks',
  'CREATE TABLE tags (name TEXT) STRICT',
  'SELECT json_array_length(markup) FROM photos',
  'SELECT id FROM photos WHERE inReport = true',
  'SELECT id FROM photos ORDER BY takenAt NULLS LAST',
  'PRAGMA table_list',
])('the scan detects %j', sql => {
  expect(findUnsupportedTokens(sql)).not.toEqual([]);
});

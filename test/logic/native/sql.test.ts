import {guard} from '../../../src/services/native/failures';
import {createSql} from '../../../src/services/native/sql';

const setUp = (executeSql = jest.fn()) => {
  const events: string[] = [];
  const close = onClosed =>
    setImmediate(() => {
      events.push('closed');
      onClosed();
    });
  const openDatabase = jest.fn((_params, onOpen, _onFailure) => {
    events.push('opened');
    onOpen({executeSql, close});
  });
  return {sql: createSql(openDatabase, guard), openDatabase, events};
};

afterEach(() => jest.useRealTimers());

test('a statement gets its values and gives its rows', async () => {
  const {sql} = setUp((text, [id], onResult) => onResult({rows: {raw: () => [{text, id}]}}));
  await sql.open();
  expect(await sql.execute('SELECT ?', [7])).toEqual([{text: 'SELECT ?', id: 7}]);
});

test('a failed statement rejects with its cause', async () => {
  const {sql} = setUp((_text, _params, _ok, fail) => fail({message: 'database or disk is full'}));
  await sql.open();
  await expect(sql.execute('COMMIT')).rejects.toMatchObject({code: 'diskFull'});
});

test('opening again waits for the old connection to close', async () => {
  const {sql, events} = setUp();
  await sql.open();
  await sql.open();
  expect(events).toEqual(['opened', 'closed', 'opened']);
});

test('after a failed open a statement is refused, where the library would wait for ever', async () => {
  const {sql, openDatabase} = setUp();
  openDatabase.mockImplementationOnce((_params, _ok, fail) => fail(new Error('Could not open')));
  await expect(sql.open()).rejects.toMatchObject({code: 'failed'});
  await expect(sql.execute('SELECT 1')).rejects.toMatchObject({code: 'unavailable'});
});

test('an open that never answers fails, and can be tried again', async () => {
  jest.useFakeTimers();
  const {sql, openDatabase, events} = setUp();
  openDatabase.mockImplementationOnce(() => {});
  const opening = sql.open().catch(error => error);
  await jest.runAllTimersAsync();
  expect(await opening).toMatchObject({code: 'failed'});

  await sql.open();
  expect(events).toEqual(['opened']);
});

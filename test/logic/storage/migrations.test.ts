import {rmSync} from 'node:fs';
import {openDatabase} from '../../../src/data/database';
import {openRepository} from '../../../src/data/repository';
import {migrate, SCHEMA_STEPS} from '../../../src/data/schema/migrate';
import {bootDevice} from '../../support/device';
import {FAULT_TYPES, runFaultLoop} from '../../support/faultInjection';
import {addJob, capturePhoto} from '../../support/records';
import {hashBytes, readStoredState} from '../../support/storedState';

const readSchema = device =>
  device.repository.db.execute('SELECT sql FROM sqlite_master ORDER BY name');

// Installed databases never run a released step again. Add a step instead of updating this hash.
test('the statements of schema version 1 are unchanged', () => {
  const statements = SCHEMA_STEPS[0].join(';').replace(/\s+/g, ' ');
  expect(hashBytes(statements)).toBe(
    '991b9c01345890d8e7ca713e4828616db2c8422da2fa301b8b904fb2ae586934',
  );
});

describe.each(FAULT_TYPES)('a %s at any call', faultType => {
  let template;

  beforeEach(async () => {
    template = await bootDevice();
    await capturePhoto(template, await addJob(template));
  });

  test('while the schema is created loses no file and is completed by the next launch', async () => {
    await template.close();
    rmSync(template.disk.databasePath);
    const reference = await bootDevice(template);
    const expected = [await readSchema(reference), await readStoredState(reference)];

    await runFaultLoop(faultType, {
      template,
      prepare: (_, services) => services,
      action: (_, services) => openRepository(services),
      verify: async device => {
        await device.boot();
        expect([await readSchema(device), await readStoredState(device)]).toEqual(expected);
      },
    });
  });

  test('of a later migration leaves the old or the new version with its data', async () => {
    const steps = [
      ...SCHEMA_STEPS,
      ['ALTER TABLE jobs ADD COLUMN label TEXT', 'UPDATE jobs SET label = title'],
    ];
    const oldState = {version: SCHEMA_STEPS.length, label: undefined};
    const newState = {version: steps.length, label: 'Boiler service'};
    const runMigration = db => migrate(db, steps, async () => undefined);
    const readState = async db => ({
      version: (await db.execute('PRAGMA user_version'))[0].user_version,
      label: (await db.execute('SELECT * FROM jobs'))[0].label,
    });

    await runFaultLoop(faultType, {
      template,
      prepare: (_, services) => openDatabase(services.sql),
      action: (_, db) => runMigration(db),
      verify: async device => {
        const db = await openDatabase(device.services.sql);
        expect([oldState, newState]).toContainEqual(await readState(db));
        await runMigration(db);
        expect(await readState(db)).toEqual(newState);
      },
    });
  });
});

import {writeFileSync} from 'node:fs';
import {deleteJob} from '../../../src/data/jobs/writes';
import {setLogo} from '../../../src/data/settings/logo';
import {bootDevice, createScratchDirectory} from '../../support/device';
import {expectAtomicAction, FAULT_TYPES} from '../../support/faultInjection';
import {createJpeg} from '../../support/images';
import {addLogo, addPopulatedJob, addReport, addSignature} from '../../support/records';

let template, job;

beforeEach(async () => {
  template = await bootDevice();
  ({job} = await addPopulatedJob(template));
});

describe.each(FAULT_TYPES)('a %s at any call leaves the old or the new state', faultType => {
  test('when signing', async () => {
    await expectAtomicAction(faultType, template, device => addSignature(device, job));
  });

  test('when replacing the logo', async () => {
    await addLogo(template);
    const source = `${createScratchDirectory()}/logo.jpg`;
    writeFileSync(source, await createJpeg({width: 120}));
    await expectAtomicAction(faultType, template, device => setLogo(device.repository, source));
  });

  test('when creating a PDF', async () => {
    await expectAtomicAction(faultType, template, device => addReport(device, job));
  });

  test('when deleting a job', async () => {
    await expectAtomicAction(faultType, template, device => deleteJob(device.repository, job.id));
  });
});

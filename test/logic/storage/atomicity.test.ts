import {writeFileSync} from 'node:fs';
import {deleteJob} from '../../../src/data/jobs/writes';
import {setLogo} from '../../../src/data/settings/logo';
import {bootDevice, createScratchDirectory} from '../../support/device';
import {expectAtomicAction, FAULT_TYPES} from '../../support/faultInjection';
import {createJpeg} from '../../support/images';
import {
  addJob,
  addLogo,
  addPhoto,
  addPopulatedJob,
  addReport,
  addSignature,
} from '../../support/records';

let template;

beforeEach(async () => {
  template = await bootDevice();
});

describe.each(FAULT_TYPES)('a %s at any call leaves the old or the new state', faultType => {
  test('when signing', async () => {
    const job = await addJob(template);
    await expectAtomicAction(faultType, template, device => addSignature(device, job));
  });

  test('when replacing the logo', async () => {
    await addLogo(template);
    const source = `${createScratchDirectory()}/logo.jpg`;
    writeFileSync(source, await createJpeg({width: 120}));
    await expectAtomicAction(faultType, template, device => setLogo(device.repository, source));
  });

  test('when creating a PDF', async () => {
    const job = await addJob(template);
    await addPhoto(template, job);
    await expectAtomicAction(faultType, template, device => addReport(device, job));
  });

  test('when deleting a job', async () => {
    const {job} = await addPopulatedJob(template);
    await expectAtomicAction(faultType, template, device => deleteJob(device.repository, job.id));
  });
});

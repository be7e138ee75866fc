import {restoreBackup} from '../../../src/data/backup/restoring';
import {stageBackup} from '../../../src/data/backup/staging';
import {applyPendingSettings} from '../../../src/data/settings/pending';
import {exportToFile} from '../../support/backups';
import {bootDevice} from '../../support/device';
import {expectAtomicAction, FAULT_TYPES} from '../../support/faultInjection';
import {addJob, addLogo, addPhoto} from '../../support/records';

const bootDeviceWithData = async companyName => {
  const device = await bootDevice();
  await device.saveSettings({companyName});
  await addPhoto(device, await addJob(device, {title: `Job of ${companyName}`}));
  await addLogo(device);
  return device;
};

test.each(FAULT_TYPES)(
  'a %s at any call of "Replace all" leaves the old or the new records and settings',
  async faultType => {
    const backupPath = await exportToFile(await bootDeviceWithData('New Ltd'));
    await expectAtomicAction(
      faultType,
      await bootDeviceWithData('Old Ltd'),
      async ({repository, saveSettings}, staged) => {
        await restoreBackup(repository, staged);
        // The restore has succeeded at this point. The next launch applies pending settings.
        await Promise.allSettled([applyPendingSettings(repository, saveSettings)]);
      },
      ({repository}) => stageBackup(repository, backupPath),
    );
  },
);

import {listContents, NO_COMPRESSION, unzip, zip} from 'react-native-zip-archive';
import type {ArchiveService} from '../storage';
import {guard} from './failures';
import type {Disk} from './files';

export const createArchive = (disk: Disk): ArchiveService => ({
  zip: (sources, target) => disk.creating(target, () => zip([...sources], target, NO_COMPRESSION)),
  list: path => guard(() => listContents(path)),
  unzip: async (path, targetDir) => {
    await disk.writing(() => unzip(path, targetDir));
  },
});

import type * as Fs from '@dr.pogodin/react-native-fs';
import {ServiceError} from '../errors';
import type {FileService} from '../storage';
import {createWriteGuard, guard, type Guard} from './failures';
import {toFileUri} from './paths';

export type FsLibrary = Pick<
  typeof Fs,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'appendFile'
  | 'copyFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readFile'
  | 'readdir'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;

/** The file service, with what the other adapters need around their own libraries' files. */
export interface Disk extends FileService {
  writing: Guard;
  /** Runs a call that makes `target`, unless that exists: Android would replace it, or add to it. */
  creating(target: string, task: () => Promise<unknown>): Promise<void>;
  /** Removes a folder's entries whose names match. One that resists waits for the next launch. */
  sweep(folder: string, names: RegExp): Promise<void>;
}

// Both systems count blocks as free that they keep for themselves: about 128 MB on Android.
export const SYSTEM_RESERVE = 150 * 1024 * 1024;

// The resizer, the PDF library, the document picker, and on iOS the camera and the photo picker
// too, name their output by a UUID. iOS puts a picked document in an Inbox folder first.
const LEFTOVER =
  /^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|VisionCamera_|rn_image_picker_lib_temp_)|-Inbox$/i;
const ANY_NAME = /^/;

export const createDisk = (fs: FsLibrary): Disk => {
  const dataDir = `${fs.DocumentDirectoryPath}/data`;
  // Android shares files only from the cache, and iOS cannot unzip into tmp, which is under /private.
  const tempDir = `${fs.CachesDirectoryPath}/scratch`;

  const freeBytes: Disk['freeBytes'] = () =>
    guard(async () => Math.max(0, (await fs.getFSInfo()).freeSpace - SYSTEM_RESERVE));
  const writing = createWriteGuard(freeBytes);

  const creating: Disk['creating'] = async (target, task) => {
    if (await guard(() => fs.exists(target))) {
      throw new ServiceError('failed', `${target} exists already`);
    }
    await writing(task);
  };

  const list: Disk['list'] = path =>
    guard(async () => ((await fs.exists(path)) ? fs.readdir(path) : []));

  const remove: Disk['remove'] = path =>
    guard(() =>
      fs.unlink(path).catch(async (error: unknown) => {
        if (await fs.exists(path)) {
          throw error;
        }
      }),
    );

  const sweep: Disk['sweep'] = async (folder, names) => {
    const matching = (await list(folder)).filter(name => names.test(name));
    await Promise.allSettled(matching.map(name => remove(`${folder}/${name}`)));
  };

  return {
    dataDir,
    tempDir,
    uri: toFileUri,
    prepare: async () => {
      // Clearing comes first, since it may free the room that the rest needs.
      await sweep(tempDir, ANY_NAME);
      await sweep(fs.CachesDirectoryPath, LEFTOVER);
      await sweep(fs.TemporaryDirectoryPath, LEFTOVER);
      await writing(() => fs.mkdir(dataDir, {NSURLIsExcludedFromBackupKey: true}));
      await writing(() => fs.mkdir(tempDir));
    },
    makeDir: path => writing(() => fs.mkdir(path)),
    size: path => guard(async () => ((await fs.exists(path)) ? (await fs.stat(path)).size : null)),
    list,
    readBase64: (path, range) =>
      guard(async () => {
        if (!range) {
          return fs.readFile(path, 'base64');
        }
        // iOS takes a length of 0 to mean the rest of the file.
        return range.length === 0 ? '' : fs.read(path, range.length, range.position, 'base64');
      }),
    readText: path => guard(() => fs.readFile(path, 'utf8')),
    writeBase64: (path, base64) => creating(path, () => fs.writeFile(path, base64, 'base64')),
    appendText: (path, text) => writing(() => fs.appendFile(path, text, 'utf8')),
    move: (from, to) => creating(to, () => fs.moveFile(from, to)),
    copy: (from, to) => creating(to, () => fs.copyFile(from, to)),
    remove,
    freeBytes,
    writing,
    creating,
    sweep,
  };
};

/** For callers to whom a missing file is an error. */
export const existingSize = async (
  files: Pick<FileService, 'size'>,
  path: string,
): Promise<number> => {
  const size = await files.size(path);
  if (size === null) {
    throw new ServiceError('failed', `${path} does not exist`);
  }
  return size;
};

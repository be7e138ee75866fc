import {buffer} from 'node:stream/consumers';
import yauzl from 'yauzl';
import yazl from 'yazl';

/** Maps the name of each file entry to its content. */
export const readZip = async path => {
  const zip = await yauzl.openPromise(path);
  const entries = {};
  for await (const entry of zip.eachEntry()) {
    if (!entry.fileName.endsWith('/')) {
      entries[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
    }
  }
  return entries;
};

/** The inverse of `readZip`. Returns the archive's bytes. */
export const buildZip = entries => {
  const zip = new yazl.ZipFile();
  for (const [name, content] of Object.entries(entries)) {
    zip.addBuffer(Buffer.from(content), name);
  }
  zip.end();
  return buffer(zip.outputStream);
};

/** Replaces text of equal length in an archive, to produce entry names that yazl rejects. */
export const replaceInZip = (bytes, search, replacement) =>
  Buffer.from(bytes.toString('latin1').replaceAll(search, replacement), 'latin1');

export const toFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const fromFileUri = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));

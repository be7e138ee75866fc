import {v4 as uuid} from 'uuid';
import type {Logo} from '../../types/report';
import type {Sql} from '../database';
import {blamePicture} from '../photos/copies';
import {inspectImage} from '../photos/inspect';
import {logoTable} from '../tables';
import type {Repository} from '../repository';
import {generateFilePath} from '../writePath';

const LOGO_COPY = {longEdge: 600, format: 'png', quality: 100} as const;

export const readLogo = async (repository: Repository): Promise<Logo | null> =>
  (await logoTable.select(repository.db, ''))[0] ?? null;

export const putLogo = async (sql: Sql, logo: Logo | null): Promise<void> => {
  await sql.execute('DELETE FROM logo');
  if (logo) {
    await logoTable.insert(sql, logo);
  }
};

export const setLogo = (repository: Repository, source: string): Promise<void> =>
  repository.imageQueue(async () => {
    await inspectImage(repository, source);
    const {path: from, ...size} = await repository.services.images
      .scale(source, LOGO_COPY)
      .catch(blamePicture);
    const path = generateFilePath('logo', 'png');
    await repository.commit('everything', sql => putLogo(sql, {id: uuid(), path, ...size}), [
      {from, path},
    ]);
  });

export const removeLogo = (repository: Repository): Promise<void> =>
  repository.commit('everything', sql => putLogo(sql, null));

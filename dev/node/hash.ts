import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import type {HashService} from '../../src/services/index.ts';
import {wrapErrors} from './errors.ts';

export const createHashService = (): HashService => ({
  ofFile: wrapErrors(async path => {
    const hash = createHash('sha256');
    for await (const chunk of createReadStream(path)) {
      hash.update(chunk);
    }
    return hash.digest('hex');
  }),
  ofText: async text => createHash('sha256').update(text).digest('hex'),
});

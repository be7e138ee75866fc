import {requireSource} from '../node/project.ts';

requireSource('dev/sample/checkPhotosCommand.ts');

import {requireSource} from '../node/project.ts';

requireSource('dev/sample/sampleCommand.ts');

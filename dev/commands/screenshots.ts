import {requireSource} from '../node/project.ts';

requireSource('dev/screenshots/screenshotsCommand.ts');

import { generateNativeProjects } from './support/prebuild';
import { APP_DIRECTORY, runMain } from './support/process';

runMain(() => generateNativeProjects(APP_DIRECTORY));

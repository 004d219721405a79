import {serveTask} from '../platform/tasks/serveTask';
import {readImportFile} from './readImportFile';

serveTask(readImportFile);

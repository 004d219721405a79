import {serveTask} from '../../platform/tasks/serveTask';
import {readDocument} from './readDocument';

serveTask(readDocument);

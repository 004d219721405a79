import {serveTask} from '../platform/tasks/serveTask';
import {writeWorkbook} from './writeWorkbook';

serveTask(writeWorkbook);

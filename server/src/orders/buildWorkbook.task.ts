import {serveTask} from '../platform/tasks/serveTask';
import {buildWorkbook} from './buildWorkbook';

serveTask(buildWorkbook);

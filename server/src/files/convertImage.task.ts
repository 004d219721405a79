import {serveTask} from '../platform/tasks/serveTask';
import {convertImage} from './convertImage';

serveTask(convertImage);

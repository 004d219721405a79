import {serveTask} from '../../platform/tasks/serveTask';
import {renderPdf} from './renderPdf';

serveTask(renderPdf);

import type {Router} from 'express';
import type {Context} from './context';
import type {Endpoint} from './http/endpoint';
import type {JobHandler} from './jobs/jobs';
import type {SocketEndpoint} from './realtime/socketEndpoint';

/** What one product area contributes to the server. */
export interface Area {
  endpoints: Endpoint[];
  socketEndpoints?: SocketEndpoint[];
  jobHandlers?: JobHandler[];
  /** Server-rendered pages, mounted at the root. */
  createPageRouter?: (context: Context) => Router;
}

export type {PushMessage} from './events';
export * from './routes';
export * from './rules';
export * from './schemas';

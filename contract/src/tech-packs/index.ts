export * from './changes';
export * from './display';
export * from './lengths';
export * from './measurements';
export * from './routes';
export * from './schemas';
export type {ChangeFormat, TechPackChange} from './changeModel';

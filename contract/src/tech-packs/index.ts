export * from './changes';
export * from './lengths';
export * from './measurements';
export * from './routes';
export * from './schemas';

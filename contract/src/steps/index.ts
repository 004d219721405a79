export * from './entrySchemas';
export * from './routes';
export * from './rules';
export * from './schemas';

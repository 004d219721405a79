export * from './apiClient';
export * from './commonTexts';
export * from './failures';
export * from './saveBlob';
export * from './socket';
export * from './useErrorText';
export * from './useLanguage';
export * from './useSchemaForm';

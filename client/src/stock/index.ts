export * from './requests';
export * from './texts';
export * from './useStockText';

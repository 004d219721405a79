export * from './texts';
export * from './tones';
export * from './useOrderFormat';

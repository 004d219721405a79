export * from './texts';
export * from './useTimelineText';

export * from './useFigures';
export * from './useVolumeSeries';

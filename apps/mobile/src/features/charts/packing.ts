// Reached only through import(), so that the web app's first screen does without the compression library.
export * from '@salon/domain/charts/card-link';
export * from '@salon/domain/charts/chart-export';

export * from './calendarImport';
export * from './presets';
export * from './preview';
export * from './versions';

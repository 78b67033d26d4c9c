export * from './calendarImport';
export * from './coordinates';
export * from './presets';
export * from './preview';
export * from './versions';

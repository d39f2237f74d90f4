export * from './environment';
export * from './fixtures';
export * from './member-app';
export * from './members';
export * from './staff-panel';

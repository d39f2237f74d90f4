export * from './address';
export * from './dates';
export * from './masks';
export * from './money';
export * from './states';
export * from './text';
export * from './validation';

export * from './address';
export * from './address-lookup';
export * from './dates';
export * from './masks';
export * from './money';
export * from './states';
export * from './text';
export * from './validation';

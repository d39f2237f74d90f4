export * from './instance';
export * from './languages';

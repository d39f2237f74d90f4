export * from './api-error';
export * from './cursor-paging';
export * from './endpoints.generated';
export * from './error-messages';

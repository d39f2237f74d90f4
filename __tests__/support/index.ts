export { FAKE_MEMBER } from '../../dev/fakes/api/fake-accounts';
export { createErrorReply, TIMEOUT_REPLY } from '../../dev/fakes/api/fake-api';
export * from './render-app';
export * from './sample-data';
export * from './test-device';

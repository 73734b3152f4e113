export {
  callServer,
  connectBackend,
  countRows,
  googleSignIn,
  readRows,
  signOutOfBackend,
  watchDoc,
  watchQuery,
  writeDocs,
} from './client';
export { BackendError } from './backend-error';
export { SERVER_TIME, type QuerySpec, type Write } from './types';
export {
  cacheDocument,
  useLiveDoc,
  useLiveQuery,
  usePagedQuery,
  type Live,
  type Paged,
} from './use-live';

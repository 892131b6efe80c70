export { recordRedirectPaths } from './redirect-path';
export { SessionContext, useAccount, useSession } from './session-context';
export { createSessionStore } from './session-store';

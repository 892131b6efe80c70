export { recordRedirectPaths } from './redirect-path';
export { SessionContext, useAccount, useSession, useSessionStore } from './session-context';
export { createSessionStore, type SessionStore } from './session-store';

export { ReasonField } from './reason-field';
export { ResultEntrySheet } from './result-entry-sheet';

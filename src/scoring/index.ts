export { createScoring } from './create-scoring';
export {
  ScoringContext,
  useAssignmentDownloads,
  useLogState,
  usePendingEventCount,
  useStoredMatches,
  useUserScoring,
  type StoredMatch,
} from './hooks';

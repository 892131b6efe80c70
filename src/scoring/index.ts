export { createScoring } from './create-scoring';
export {
  ScoringContext,
  useLogState,
  usePendingEventCount,
  useStoredMatches,
  useUserScoring,
  type StoredMatch,
} from './hooks';

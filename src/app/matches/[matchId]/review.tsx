export { ReviewScreen as default } from '@/features/results/review-screen';

export { ConfirmResultScreen as default } from '@/features/results/confirm-result-screen';

export { PointLogScreen as default } from '@/features/results/point-log-screen';

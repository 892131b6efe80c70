export { GenerateScheduleScreen as default } from '@/features/dashboard/schedule/generate-schedule-screen';

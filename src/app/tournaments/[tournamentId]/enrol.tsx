export { EnrolmentScreen as default } from '@/features/enrolment/enrolment-screen';

export { AthleteFormScreen as default } from '@/components/roster/AthleteFormScreen';

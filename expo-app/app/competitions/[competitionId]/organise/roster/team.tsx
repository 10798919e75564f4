export { TeamFormScreen as default } from '@/components/roster/TeamFormScreen';

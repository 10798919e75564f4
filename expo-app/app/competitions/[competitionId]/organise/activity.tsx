export { ActivityFormScreen as default } from '@/components/schedule/ActivityFormScreen';

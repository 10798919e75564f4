export { SportsScreen as default } from '@/components/event/SportsScreen';

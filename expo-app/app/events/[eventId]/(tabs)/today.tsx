export { TodayScreen as default } from '@/components/event/TodayScreen';

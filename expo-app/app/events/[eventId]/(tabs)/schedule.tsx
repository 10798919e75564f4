export { EventScheduleScreen as default } from '@/components/event/EventScheduleScreen';

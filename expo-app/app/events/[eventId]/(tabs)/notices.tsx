export { EventNoticesScreen as default } from '@/components/event/EventNoticesScreen';

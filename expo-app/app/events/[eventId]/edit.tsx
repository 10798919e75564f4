export { EventDetailsScreen as default } from '@/components/meetForm/EventDetailsScreen';

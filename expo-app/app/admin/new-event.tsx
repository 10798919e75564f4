export { NewEventScreen as default } from '@/components/meetForm/NewEventScreen';

export { MyEventScreen as default } from '@/components/event/MyEventScreen';

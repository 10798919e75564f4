export { EventLayout as default } from '@/components/event/EventLayout';

export { EventRedirect as default } from '@/components/event/EventRedirect';

export { EventTabsLayout as default } from '@/components/event/EventTabsLayout';

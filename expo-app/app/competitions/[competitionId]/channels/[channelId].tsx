export { ThreadScreen as default } from '@/components/channels/ThreadScreen';

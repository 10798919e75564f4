export { InboxScreen as default } from '@/components/channels/InboxScreen';

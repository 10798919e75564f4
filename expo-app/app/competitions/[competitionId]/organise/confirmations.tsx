export { ConfirmationsScreen as default } from '@/components/notices/ConfirmationsScreen';

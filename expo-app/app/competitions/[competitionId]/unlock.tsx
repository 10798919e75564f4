export { UnlockScreen as default } from '@/components/access/UnlockScreen';

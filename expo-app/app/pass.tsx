export { PassScreen as default } from '@/components/access/PassScreen';

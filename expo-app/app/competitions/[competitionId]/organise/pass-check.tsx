export { PassCheckScreen as default } from '@/components/access/PassCheckScreen';

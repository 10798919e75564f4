export { TiesScreen as default } from '@/components/judging/TiesScreen';

export { ImportScreen as default } from '@/components/judging/ImportScreen';

export { PhotoScreen as default } from '@/components/photos/PhotoScreen';

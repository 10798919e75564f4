export { ReviewScreen as default } from '@/components/photos/ReviewScreen';

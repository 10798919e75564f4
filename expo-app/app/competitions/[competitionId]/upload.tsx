export { UploadScreen as default } from '@/components/photos/UploadScreen';

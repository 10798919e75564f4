export { DeskScreen as default } from '@/components/manifest/desk/DeskScreen';

export { ScanScreen as default } from '@/components/access/ScanScreen';

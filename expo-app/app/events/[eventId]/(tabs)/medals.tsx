export { MedalsScreen as default } from '@/components/event/MedalsScreen';

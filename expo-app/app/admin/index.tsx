export { AdministrationScreen as default } from '@/components/administration/AdministrationScreen';

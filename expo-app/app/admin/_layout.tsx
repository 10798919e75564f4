export { AdministrationLayout as default } from '@/components/administration/AdministrationLayout';

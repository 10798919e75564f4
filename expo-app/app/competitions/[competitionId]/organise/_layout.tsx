export { OrganiseLayout as default } from '@/components/organise/OrganiseLayout';

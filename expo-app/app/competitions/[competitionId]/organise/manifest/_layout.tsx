export { DeskLayout as default } from '@/components/manifest/desk/DeskLayout';

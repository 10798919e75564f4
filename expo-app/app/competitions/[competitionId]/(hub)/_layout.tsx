export { HubLayout as default } from '@/components/competition/HubLayout';

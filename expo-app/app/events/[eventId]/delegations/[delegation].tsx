export { DelegationScreen as default } from '@/components/event/DelegationScreen';

export { PlanRoundScreen as default } from '@/components/manifest/desk/PlanRoundScreen';

export { CompetitionLayout as default } from '@/components/competition/CompetitionLayout';

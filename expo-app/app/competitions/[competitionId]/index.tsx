export { CompetitionRedirect as default } from '@/components/competition/CompetitionRedirect';

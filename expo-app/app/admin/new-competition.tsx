export { NewCompetitionScreen as default } from '@/components/meetForm/NewCompetitionScreen';

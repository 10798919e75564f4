export { CompetitionDetailsScreen as default } from '@/components/meetForm/CompetitionDetailsScreen';

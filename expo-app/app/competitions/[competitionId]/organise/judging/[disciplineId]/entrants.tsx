export { EntrantsScreen as default } from '@/components/judging/setup/EntrantsScreen';

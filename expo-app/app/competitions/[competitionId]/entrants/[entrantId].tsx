export { EntrantScreen as default } from '@/components/results/entrant/EntrantScreen';

export { NewDisciplineScreen as default } from '@/components/judging/setup/NewDisciplineScreen';

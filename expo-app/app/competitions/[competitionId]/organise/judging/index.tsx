export { DisciplineListScreen as default } from '@/components/judging/DisciplineListScreen';

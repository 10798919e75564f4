export { DisciplineScreen as default } from '@/components/judging/DisciplineScreen';

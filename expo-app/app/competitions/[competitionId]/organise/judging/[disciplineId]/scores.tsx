export { ScoreDeskScreen as default } from '@/components/judging/desk/ScoreDeskScreen';

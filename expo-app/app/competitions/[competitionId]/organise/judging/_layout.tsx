export { JudgingLayout as default } from '@/components/judging/JudgingLayout';

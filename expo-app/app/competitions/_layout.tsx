import { createRecordStack } from '@/components/navigation/createRecordStack';

export default createRecordStack('[competitionId]');

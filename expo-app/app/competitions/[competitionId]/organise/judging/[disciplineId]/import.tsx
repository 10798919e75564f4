import { createStaffRoute } from '@/components/navigation/createStaffRoute';

export default createStaffRoute('ScoreImportScreen');

export { AdministratorStaffScreen as default } from '@/components/staff/StaffScreen';

export { SettingsScreen as default } from '@/components/judging/setup/SettingsScreen';

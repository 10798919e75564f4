export { EntryImportScreen as default } from '@/components/entryImport/EntryImportScreen';

export { LoadEditorScreen as default } from '@/components/manifest/desk/LoadEditorScreen';

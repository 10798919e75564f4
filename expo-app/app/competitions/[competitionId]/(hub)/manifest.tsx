export { ManifestScreen as default } from '@/components/manifest/ManifestScreen';

export { BoardScreen as default } from '@/components/manifest/board/BoardScreen';

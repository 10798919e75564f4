export { NoticeFormScreen as default } from '@/components/notices/NoticeFormScreen';

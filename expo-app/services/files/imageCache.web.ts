export { clearImageCache } from './browserImages';

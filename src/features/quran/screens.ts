export { NotFound as QuranScreen } from '@/ui';

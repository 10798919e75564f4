export { WindDeskScreen as default } from '@/components/weather/WindDeskScreen';

export { HolidayScreen as default } from '@/screens/Holiday/HolidayScreen';

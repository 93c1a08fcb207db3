export { HomeHolidayScreen as default } from '@/screens/Holiday/HomeHolidayScreen';

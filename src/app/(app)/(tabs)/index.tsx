export { HomeListScreen as default } from '@/screens/HomeList/HomeListScreen';

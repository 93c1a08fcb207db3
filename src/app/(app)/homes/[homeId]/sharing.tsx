export { SharingScreen as default } from '@/screens/Sharing/SharingScreen';

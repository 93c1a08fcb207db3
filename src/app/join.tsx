export { SwitchServerScreen as default } from '@/screens/Server/SwitchServerScreen';

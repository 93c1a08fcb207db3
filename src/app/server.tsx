export { ServerScreen as default } from '@/screens/Server/ServerScreen';

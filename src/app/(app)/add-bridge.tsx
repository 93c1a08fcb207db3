export { ChooseBridgeHomeScreen as default } from '@/screens/ConnectBridge/ChooseBridgeHomeScreen';

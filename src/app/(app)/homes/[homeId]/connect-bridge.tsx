export { ConnectBridgeScreen as default } from '@/screens/ConnectBridge/ConnectBridgeScreen';

export { ScanLabelScreen as default } from '@/screens/ScanLabel/ScanLabelScreen';

export { ThermostatDetailScreen as default } from '@/screens/ThermostatDetail/ThermostatDetailScreen';

export { ThermostatSettingsScreen as default } from '@/screens/ThermostatSettings/ThermostatSettingsScreen';

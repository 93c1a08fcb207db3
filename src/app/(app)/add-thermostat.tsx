export { AddThermostatScreen as default } from '@/screens/AddThermostat/AddThermostatScreen';

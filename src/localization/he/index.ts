import type { Catalog } from '../types';
import { about } from './about';
import { account } from './account';
import { actions } from './actions';
import { addThermostat } from './addThermostat';
import { alerts } from './alerts';
import { bridge } from './bridge';
import { commands } from './commands';
import { common } from './common';
import { detail } from './detail';
import { devices } from './devices';
import { errors } from './errors';
import { geolocation } from './geolocation';
import { history } from './history';
import { holiday } from './holiday';
import { homeList } from './homeList';
import { homeMenu } from './homeMenu';
import { invites } from './invites';
import { locationDisclosure } from './locationDisclosure';
import { notices } from './notices';
import { notifications } from './notifications';
import { preferences } from './preferences';
import { program } from './program';
import { room } from './room';
import { rooms } from './rooms';
import { server } from './server';
import { settings } from './settings';
import { sharing } from './sharing';
import { signIn } from './signIn';
import { thermostat } from './thermostat';
import { update } from './update';

export const he: Catalog<'he'> = {
  about,
  account,
  actions,
  addThermostat,
  alerts,
  bridge,
  commands,
  common,
  detail,
  devices,
  errors,
  geolocation,
  history,
  holiday,
  homeList,
  homeMenu,
  invites,
  locationDisclosure,
  notices,
  notifications,
  preferences,
  program,
  room,
  rooms,
  server,
  settings,
  sharing,
  signIn,
  thermostat,
  update,
};

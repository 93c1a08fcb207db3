import type { Catalog } from '../types';
import { about } from './about';
import { account } from './account';
import { actions } from './actions';
import { addThermostat } from './addThermostat';
import { alerts } from './alerts';
import { commands } from './commands';
import { common } from './common';
import { detail } from './detail';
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
import { server } from './server';
import { settings } from './settings';
import { sharing } from './sharing';
import { signIn } from './signIn';
import { thermostat } from './thermostat';
import { update } from './update';

export const de: Catalog<'de'> = {
  about,
  account,
  actions,
  addThermostat,
  alerts,
  commands,
  common,
  detail,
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
  server,
  settings,
  sharing,
  signIn,
  thermostat,
  update,
};

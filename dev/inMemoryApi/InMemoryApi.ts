import { API_VERSION } from '@/api/apiVersion';
import type {
  LiveEvents,
  Account,
  Bridge,
  Command,
  Home,
  HomeBridge,
  Invite,
  Notice,
  ReceivedInvite,
  Thermostat,
} from '@/api/generated';

import { bridgeRoutes } from './bridgeRoutes';
import { commandRoutes } from './commandRoutes';
import { coreRoutes } from './coreRoutes';
import { buildAccount, buildHome, buildThermostat, SESSION_TOKEN } from './fixtures';
import { householdRoutes } from './householdRoutes';
import { InMemorySocket } from './InMemorySocket';
import { RouteError, type Route } from './route';

export interface InMemoryApiOptions {
  account?: Account;
  homes?: Home[];
  thermostats?: Thermostat[];
  receivedInvites?: ReceivedInvite[];
  sentInvites?: Invite[];
  notices?: Notice[];
  /** Further routes, which take precedence over the built-in ones. */
  routes?: Route[];
}

function stampEntity<Entity extends { asOf: string }>(entity: Entity): Entity {
  return { ...entity, asOf: new Date().toISOString() };
}

function getById<Entity extends { id: string }>(entities: Entity[], entityId: string): Entity {
  const entity = entities.find(({ id }) => id === entityId);
  if (!entity) throw new RouteError(404, 'not_found');
  return entity;
}

/** A stand-in for the server in Jest. It stores what it is given and applies no heating rules. */
export class InMemoryApi {
  account: Account;
  homes: Home[];
  thermostats: Thermostat[];
  receivedInvites: ReceivedInvite[];
  sentInvites: Invite[];
  notices: Notice[];
  /** The first match handles a request. */
  routes: Route[];
  readonly commands: Command[] = [];
  readonly requests: { method: string; path: string; body: unknown }[] = [];
  readonly socket = new InMemorySocket();

  private readonly bridgesByHomeId = new Map<string, Bridge | null>();
  apiVersion: number = API_VERSION;
  /** The token that is accepted. Set it to null to answer with 401. */
  token: string | null = SESSION_TOKEN;
  /** While false, requests fail with a network error and have no effect. */
  isReachable = true;
  /** While true, requests take effect and then fail with a network error. */
  dropResponses = false;
  /** The time from a request's effect to its response. */
  responseDelayMs = 0;
  /** While true, new commands are not acknowledged and fail after 15 s. */
  dropAcks = false;
  ackDelayMs = 0;

  constructor({
    account = buildAccount(),
    homes = [buildHome()],
    thermostats = [buildThermostat()],
    receivedInvites = [],
    sentInvites = [],
    notices = [],
    routes = [],
  }: InMemoryApiOptions = {}) {
    this.account = account;
    this.homes = homes;
    this.thermostats = thermostats;
    this.receivedInvites = receivedInvites;
    this.sentInvites = sentInvites;
    this.notices = notices;
    this.routes = [...routes, ...coreRoutes, ...commandRoutes, ...householdRoutes, ...bridgeRoutes];
  }

  getHome(homeId: string): Home {
    return stampEntity(getById(this.homes, homeId));
  }

  getThermostat(thermostatId: string): Thermostat {
    return stampEntity(getById(this.thermostats, thermostatId));
  }

  getHomeBridge(homeId: string): HomeBridge {
    const { asOf } = this.getHome(homeId);
    return { homeId, asOf, bridge: this.bridgesByHomeId.get(homeId) ?? null };
  }

  emitEvent<Name extends keyof LiveEvents>(name: Name, event: LiveEvents[Name]): void {
    this.socket.deliverEvent(name, event);
  }

  /** Stores `changes` and emits `homeChanged`. */
  updateHome(homeId: string, changes: Partial<Home>): Home {
    const home = { ...this.getHome(homeId), ...changes };
    this.homes = this.homes.map((stored) => (stored.id === homeId ? home : stored));
    this.emitEvent('homeChanged', { home });
    return home;
  }

  /** Stores `bridge` and emits `homeChanged` and `bridgeChanged`. */
  setBridge(homeId: string, bridge: Bridge | null): HomeBridge {
    this.bridgesByHomeId.set(homeId, bridge);
    this.updateHome(homeId, { bridge: bridge && { online: bridge.online, boiler: bridge.boiler } });
    this.emitEvent('bridgeChanged', this.getHomeBridge(homeId));
    return this.getHomeBridge(homeId);
  }

  /** Stores `changes` and emits `thermostatChanged`. */
  updateThermostat(
    thermostatId: string,
    changes: Partial<Thermostat>,
    settledCommands: LiveEvents['thermostatChanged']['settledCommands'] = [],
  ): Thermostat {
    const thermostat = { ...this.getThermostat(thermostatId), ...changes };
    this.thermostats = this.thermostats.map((stored) =>
      stored.id === thermostatId ? thermostat : stored,
    );
    this.emitEvent('thermostatChanged', { thermostat, settledCommands });
    return thermostat;
  }
}

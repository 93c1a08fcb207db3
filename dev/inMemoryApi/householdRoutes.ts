import { randomUUID } from 'node:crypto';

import type * as Api from '@/api/generated';

import { buildHome } from './fixtures';
import { buildSentInvite, JOINED_HOME } from './householdFixtures';
import type { InMemoryApi } from './InMemoryApi';
import { defineRoute, RouteError, type Route } from './route';

function deleteHome({ path }: Api.DeleteHomeData | Api.LeaveHomeData, api: InMemoryApi): void {
  api.homes = api.homes.filter(({ id }) => id !== path.homeId);
  api.thermostats = api.thermostats.filter(({ homeId }) => homeId !== path.homeId);
}

function takeReceivedInvite(api: InMemoryApi, inviteId: string): Api.ReceivedInvite {
  const invite = api.receivedInvites.find(({ id }) => id === inviteId);
  if (!invite) throw new RouteError(410, 'invite_revoked');
  api.receivedInvites = api.receivedInvites.filter(({ id }) => id !== inviteId);
  return invite;
}

/** The account, a home's settings, its members, invites and notices. */
export const householdRoutes: Route[] = [
  defineRoute<Api.SaveRoomOrderData, Api.Home>(
    'put',
    '/homes/{homeId}/room-order',
    ({ path, body }, api) => api.updateHome(path.homeId, { roomOrder: body.thermostatIds }),
  ),
  defineRoute<Api.UpdateAccountData, Api.Account>('patch', '/account', ({ body }, api) => {
    const notifications = { ...api.account.notifications, ...body.notifications };
    api.account = { ...api.account, ...body, notifications };
    return api.account;
  }),

  defineRoute<Api.DeleteAccountData, void>('delete', '/account', (_, api) => {
    api.token = null;
    api.emitEvent('sessionRevoked', {});
  }),

  defineRoute<Api.UpdateHomeData, Api.Home>('put', '/homes/{homeId}', ({ path, body }, api) =>
    api.updateHome(path.homeId, body),
  ),

  defineRoute<Api.DeleteHomeData, void>('delete', '/homes/{homeId}', deleteHome),

  defineRoute<Api.LeaveHomeData, void>('post', '/homes/{homeId}/leave', deleteHome),

  defineRoute<Api.TransferHomeData, Api.Home>(
    'post',
    '/homes/{homeId}/transfer',
    ({ path: { homeId }, body: { newOwnerId } }, api) =>
      api.updateHome(homeId, {
        ownerId: newOwnerId,
        members: api.getHome(homeId).members.map((member) => ({
          ...member,
          role: member.userId === newOwnerId ? 'owner' : 'member',
        })),
      }),
  ),

  defineRoute<Api.RemoveMemberData, Api.Home>(
    'delete',
    '/homes/{homeId}/members/{userId}',
    ({ path }, api) =>
      api.updateHome(path.homeId, {
        members: api.getHome(path.homeId).members.filter(({ userId }) => userId !== path.userId),
      }),
  ),

  defineRoute<Api.ListHomeInvitesData, Api.Invite[]>(
    'get',
    '/homes/{homeId}/invites',
    ({ path }, api) => api.sentInvites.filter(({ homeId }) => homeId === path.homeId),
  ),

  defineRoute<Api.CreateInviteData, Api.Invite>(
    'post',
    '/homes/{homeId}/invites',
    ({ path, body }, api) => {
      const invite = buildSentInvite({ id: randomUUID(), ...path, ...body });
      api.sentInvites = [...api.sentInvites.filter(({ email }) => email !== body.email), invite];
      return invite;
    },
  ),

  defineRoute<Api.RevokeInviteData, void>(
    'delete',
    '/homes/{homeId}/invites/{inviteId}',
    ({ path }, api) => {
      api.sentInvites = api.sentInvites.filter(({ id }) => id !== path.inviteId);
    },
  ),

  defineRoute<Api.ListNoticesData, Api.Notice[]>('get', '/notices', (_, api) => api.notices),

  defineRoute<Api.DismissNoticeData, void>('delete', '/notices/{noticeId}', ({ path }, api) => {
    api.notices = api.notices.filter(({ id }) => id !== path.noticeId);
  }),

  defineRoute<Api.ListReceivedInvitesData, Api.ReceivedInvite[]>(
    'get',
    '/invites',
    (_, api) => api.receivedInvites,
  ),

  defineRoute<Api.AcceptInviteData, Api.Home>(
    'post',
    '/invites/{inviteId}/accept',
    ({ path }, api) => {
      const { homeId, homeName } = takeReceivedInvite(api, path.inviteId);
      api.homes = [...api.homes, buildHome({ ...JOINED_HOME, id: homeId, name: homeName })];
      return api.getHome(homeId);
    },
  ),

  defineRoute<Api.DeclineInviteData, void>(
    'post',
    '/invites/{inviteId}/decline',
    ({ path }, api) => {
      takeReceivedInvite(api, path.inviteId);
    },
  ),
];

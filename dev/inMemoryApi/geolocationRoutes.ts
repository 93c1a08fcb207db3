import type {
  Home,
  Member,
  ReportPresenceData,
  ResumeProgramData,
  DeletePushTokenData,
  SavePushTokenData,
  SetParticipationData,
  UpdateHomeData,
} from '@/api/generated';

import { SESSION_ID } from './fixtures';
import type { InMemoryApi } from './InMemoryApi';
import { defineRoute } from './route';

function updateOwnMember(api: InMemoryApi, homeId: string, changes: Partial<Member>): Home {
  const members = api
    .getHome(homeId)
    .members.map((member) =>
      member.userId === api.account.id ? { ...member, ...changes } : member,
    );
  return api.updateHome(homeId, { members });
}

export const geolocationRoutes = [
  defineRoute<UpdateHomeData, Home>('put', '/homes/{homeId}', ({ path, body }, api) =>
    api.updateHome(path.homeId, body),
  ),

  defineRoute<SetParticipationData, Home>(
    'put',
    '/homes/{homeId}/participation',
    ({ path, body }, api) =>
      updateOwnMember(api, path.homeId, {
        geoParticipating: body.participating,
        geoSessionId: body.participating ? SESSION_ID : null,
      }),
  ),

  defineRoute<ReportPresenceData, Home>(
    'post',
    '/homes/{homeId}/presence',
    ({ path, body }, api) => {
      const now = new Date().toISOString();
      return updateOwnMember(api, path.homeId, {
        ...body,
        presenceAt: now,
        presenceReportedAt: now,
      });
    },
  ),

  defineRoute<ResumeProgramData, Home>('post', '/homes/{homeId}/resume-program', ({ path }, api) =>
    api.updateHome(path.homeId, { geoAwaySince: null }),
  ),

  defineRoute<SavePushTokenData, void>('put', '/account/push-token', () => {}),
  defineRoute<DeletePushTokenData, void>('delete', '/account/push-token', () => {}),
];

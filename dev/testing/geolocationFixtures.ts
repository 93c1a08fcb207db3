import type { Home, Member } from '@/api/generated';

import { buildHome, buildId, buildMember, SESSION_ID } from '../inMemoryApi/fixtures';
import type { InMemoryApi } from '../inMemoryApi/InMemoryApi';
import { INITIAL_POSITION } from '../standIns/FakeLocationService';

export const DISTANT_POSITION = { lat: 45.6, lng: 9.19 };

/** By default the signed-in account on this phone, at home since 08:25. */
export function buildParticipant(fields: Partial<Member> = {}): Member {
  return buildMember({
    geoParticipating: true,
    geoSessionId: SESSION_ID,
    presence: 'home',
    presenceAt: '2027-01-11T07:25:00Z',
    presenceReportedAt: '2027-01-11T10:48:00Z',
    ...fields,
  });
}

export const OTHER_MEMBER = {
  userId: buildId(20),
  email: 'sam@example.com',
  geoSessionId: buildId(21),
};

/** A home whose pin is at the fake phone's initial position. */
export function buildPinnedHome(fields: Partial<Home> = {}): Home {
  return buildHome({ ...INITIAL_POSITION, geoEnabled: true, ...fields });
}

export function listRequestBodies(api: InMemoryApi, pathSuffix: string): unknown[] {
  return api.requests.filter(({ path }) => path.endsWith(pathSuffix)).map(({ body }) => body);
}

import type { Invite, ReceivedInvite } from '@/api/generated';

import { buildHome, buildId, buildMember, HOME_ID } from './fixtures';

/** Seven days after `NOW`. */
const INVITE_EXPIRES_AT = '2027-01-18T11:00:00.000Z';

export const OTHER_MEMBER = buildMember({
  userId: buildId(40),
  email: 'ada@example.com',
  displayName: 'Ada',
  role: 'member',
});

/** The default home, which the signed-in account owns and shares with `OTHER_MEMBER`. */
export const SHARED_HOME = buildHome({ members: [buildMember(), OTHER_MEMBER] });

/** The default home, which `OTHER_MEMBER` owns and shares with the signed-in account. */
export const JOINED_HOME = buildHome({
  ownerId: OTHER_MEMBER.userId,
  members: [{ ...OTHER_MEMBER, role: 'owner' }, buildMember({ role: 'member' })],
});

export const RECEIVED_INVITE: ReceivedInvite = {
  id: buildId(41),
  homeId: buildId(42),
  homeName: 'Lake house',
  ownerDisplayName: OTHER_MEMBER.displayName,
  ownerEmail: OTHER_MEMBER.email,
  expiresAt: INVITE_EXPIRES_AT,
};

export function buildSentInvite(fields: Partial<Invite> = {}): Invite {
  return {
    id: buildId(43),
    homeId: HOME_ID,
    email: 'guest@example.com',
    status: 'pending',
    mailStatus: 'sent',
    expiresAt: INVITE_EXPIRES_AT,
    ...fields,
  };
}

import type { Home, Member } from '@/api/generated';

export function getMemberName({
  displayName,
  email,
}: Pick<Member, 'displayName' | 'email'>): string {
  return displayName || email;
}

export function listNonOwners(home: Home): Member[] {
  return home.members.filter(({ role }) => role !== 'owner');
}

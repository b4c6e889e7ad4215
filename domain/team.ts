import { LIMITS } from './limits';
import type { Row } from './models';
import { Refusal } from './refusal';

// Rules that span a list's rows. The forms and the server's guards both run them.

type Member = Row<'members'>;
interface Named {
  id: string;
  name: string;
}

export function checkAnAdminStays(members: readonly Member[], leaving: readonly Member[]): void {
  const stays = ({ id, role }: Member): boolean =>
    role === 'admin' && !leaving.some((gone) => gone.id === id);
  if (!members.some(stays)) throw new Refusal('last_admin').at('role');
}

export function checkMember(members: readonly Member[], member: Member): void {
  const others = members.filter(({ id }) => id !== member.id);
  if (others.some(({ email }) => email === member.email)) throw new Refusal('already_member').at('email');
  if (others.length >= LIMITS.members) throw new Refusal('too_many_members', { max: LIMITS.members });
  checkAnAdminStays([...others, member], []);
}

/** Units and series are found by name, so two with one name would be ambiguous. */
export function checkNameFree(list: readonly Named[], { id, name }: Named): void {
  const twin = list.find((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase());
  if (twin) throw new Refusal('name_taken', { name: twin.name }).at('name');
}

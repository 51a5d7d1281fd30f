import type { Scope } from '@mls/core/contracts';
import { describeScope } from '@mls/core/wording';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Mls } from '../listings/mls';
import { listings, members, offices } from '../listings/schema';

interface Named {
  id: string | null;
  name: string | null;
  officeName?: string | null;
}

const ON_LISTINGS = {
  agent: { id: listings.listAgentId, name: listings.listAgentName },
  office: { id: listings.listOfficeId, name: listings.listOfficeName },
};

type Role = keyof typeof ON_LISTINGS;

function fromRoster(mls: Mls, role: Role, ids: string[]): Promise<Named[]> {
  if (role === 'office') {
    return mls.db
      .select({ id: offices.officeId, name: offices.name })
      .from(offices)
      .where(mls.owns(offices, inArray(offices.officeId, ids)));
  }
  return mls.db
    .select({ id: members.memberId, name: members.fullName, officeName: offices.name })
    .from(members)
    .leftJoin(offices, and(eq(offices.mlsId, members.mlsId), eq(offices.officeId, members.officeId)))
    .where(mls.owns(members, inArray(members.memberId, ids)));
}

/** Names by id: from the roster, or else as their listings give them. */
export async function findNames(mls: Mls, role: Role, ids: string[] = []) {
  const known = ids.length > 0 ? await fromRoster(mls, role, ids) : [];
  const missing = ids.filter((id) => !known.some((row) => row.id === id));
  const { id, name } = ON_LISTINGS[role];
  const listed: Named[] =
    missing.length > 0
      ? await mls.select({ id, name }, inArray(id, missing), isNotNull(name)).groupBy(id, name)
      : [];
  return new Map([...listed, ...known].map((row) => [row.id, row]));
}

/** "condos in Lakemont listed by Dana Whitfield" */
export async function nameScope(mls: Mls, scope: Scope) {
  const idsOf = (role: Role) => [...(scope[role] ?? []), ...(scope.not?.[role] ?? [])];
  const names = {
    agent: await findNames(mls, 'agent', idsOf('agent')),
    office: await findNames(mls, 'office', idsOf('office')),
  };
  return describeScope(scope, (role, id) => names[role].get(id)?.name ?? undefined);
}

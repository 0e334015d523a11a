import { Router } from 'express';

import { parseInput } from '../../domain/errors';
import { removeMember, setMemberRole, transferOwnership } from '../../domain/households/memberManagement';
import { idParamsSchema, setRoleSchema, transferOwnershipSchema } from '../../domain/households/schemas';
import type { Member } from '../../domain/households/types';
import { requireRow, type RowStore } from '../../domain/sync/rowStore';
import { authenticateMember, type Membership } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { changeHousehold } from '../sync/householdTransaction';
import { disconnectAffectedGoogleAccounts } from './googleAccess';
import { authenticateForHousehold } from './membership';

export function createMemberRouter(context: ServerContext): Router {
  const router = Router();

  /** `actor` is read under the household's lock, so a concurrent role change is seen. */
  async function changeMembers<Result>(
    { householdId, member }: Membership,
    applyRule: (store: RowStore, actor: Member, now: string) => Result,
  ): Promise<Result> {
    const change = (store: RowStore, now: string) => applyRule(store, requireRow(store, 'members', member.id), now);
    await disconnectAffectedGoogleAccounts(context, householdId, change);
    return changeHousehold(context, householdId, change);
  }

  router.patch('/members/:id', async (request, response) => {
    const caller = await authenticateMember(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    const { role } = parseInput(setRoleSchema, request.body);
    response.json(await changeMembers(caller, (store, actor, now) => setMemberRole(store, actor, id, role, now)));
  });

  router.delete('/members/:id', async (request, response) => {
    const caller = await authenticateMember(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await changeMembers(caller, (store, actor, now) => removeMember(store, actor, id, now));
    response.json({});
  });

  router.put('/households/:id/owner', async (request, response) => {
    const caller = await authenticateForHousehold(context, request);
    const { member_id } = parseInput(transferOwnershipSchema, request.body);
    await changeMembers(caller, (store, actor, now) => transferOwnership(store, actor, member_id, now));
    response.json({});
  });

  return router;
}

import {refuse} from '@workplace/core';
import type {Actor, MemberActor} from '../accounts/actor';
import {membershipOf, wasEverMember} from '../companies/queries';
import type {Reader} from '../db/database';

/** A person's attendance in the actor's company is seen by them, its admins and their direct superior. */
export async function maySeeAttendance(
  reader: Reader,
  actor: Actor,
  userId: string,
): Promise<boolean> {
  if (!actor.companyId || userId === actor.userId) {
    return actor.companyId !== null;
  }
  return actor.role === 'admin'
    ? wasEverMember(reader, actor.companyId, userId)
    : (await membershipOf(reader, userId))?.superiorId === actor.userId;
}

/** The person whom a request is about: the actor, unless it names someone whom they may see. */
export async function subjectOf(
  reader: Reader,
  actor: MemberActor,
  userId: string = actor.userId,
): Promise<string> {
  if (!(await maySeeAttendance(reader, actor, userId))) {
    throw refuse.notFound();
  }
  return userId;
}

import type { FastifyRequest } from 'fastify';
import { isOfDeletedAccount, memberOfToken } from '../account/auth/tokens';
import type { Member } from '../account/tables';
import { ApiError, forbidden } from './errors';

type Caller = Pick<FastifyRequest, 'member' | 'headers' | 'server'>;

export function bearerTokenOf(request: Caller): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Runs before every route, so one that is open to guests just reads `request.member`. */
export async function identifyMember(request: FastifyRequest): Promise<void> {
  const token = bearerTokenOf(request);
  if (token) request.member = await memberOfToken(request.server.db, token);
}

export function memberOf(request: Pick<FastifyRequest, 'member'>): Member {
  if (!request.member) throw new ApiError(401, 'unauthorized', 'Sign in first');
  return request.member;
}

/** For a route's `onRequest`, which refuses before the body is read. */
export async function requireMember(request: Caller): Promise<void> {
  const token = bearerTokenOf(request);
  if (!request.member && token && (await isOfDeletedAccount(request.server.db, token)))
    throw new ApiError(401, 'account_deleted', 'This account was deleted');
  memberOf(request);
}

export async function requireModerator(request: Caller): Promise<void> {
  await requireMember(request);
  if (!memberOf(request).isModerator) throw forbidden('Only a moderator may do this');
}

export function refuseIfStopped(member: Member): void {
  if (member.postingStopped)
    throw new ApiError(403, 'posting_stopped', 'A moderator has stopped this account from posting');
}

/** For a route that puts a member's text or photos before others. */
export async function requirePoster(request: Caller): Promise<void> {
  await requireMember(request);
  refuseIfStopped(memberOf(request));
}

import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { ApiErrorBody } from '@pickleball/core/common/apiError';
import { LIMITS } from '@pickleball/core/common/limits';
import { isStorageFull, STORAGE_FULL } from '../db/database';
import { ApiError } from './errors';

const CODES: Record<number, string> = { 403: 'forbidden', 404: 'not_found', 413: 'too_large' };
const ISSUES_NAMED = 5;
const MESSAGE_LENGTH = 1000;
/** SQLSTATE classes for lost connections, deadlocks, exhaustion and shutdown, and Node's network errors. */
const PASSING_CODE = /^(08|40|53|57)...$|^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
/** pg gives these no code. */
const PASSING_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  const body: ApiErrorBody = { code, message: message.slice(0, MESSAGE_LENGTH) };
  void reply.code(statusCode).type('application/json').send(body);
}

function toApiError(error: FastifyError): ApiError {
  const { code, statusCode = 500, message, validationContext } = error;
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation
      .slice(0, ISSUES_NAMED)
      .map((issue) => `${validationContext}${issue.instancePath}: ${issue.message}`);
    return new ApiError(400, 'invalid_request', issues.join('; '));
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return new ApiError(413, 'too_large', `A request holds at most ${LIMITS.bytesPerJsonRequest} bytes`);
  if (statusCode >= 400 && statusCode < 500)
    return new ApiError(statusCode, CODES[statusCode] ?? 'invalid_request', message);
  if (isStorageFull(error)) return new ApiError(503, 'storage_full', STORAGE_FULL);
  return fromDatabaseError(error instanceof DrizzleQueryError && error.cause ? error.cause : error);
}

function fromDatabaseError({ code = '', message }: Error & { code?: string }): ApiError {
  if (/^22...$/.test(code))
    return new ApiError(400, 'invalid_request', `A value cannot be stored: ${message}`);
  if (code === '23503') return new ApiError(404, 'not_found', 'Something the request names no longer exists');
  if (code === '23505') return new ApiError(409, 'conflict', 'That already exists');
  if (PASSING_CODE.test(code) || PASSING_MESSAGE.test(message))
    return new ApiError(503, 'unavailable', 'The database is not answering. Try again shortly');
  return new ApiError(500, 'internal', 'The server failed');
}

/** A refusal, thrown from anywhere under a route and sent as `{code, message}`. Features choose their own codes. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `No such ${what}`);
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

import * as logger from 'firebase-functions/logger';

import { convertToRequestError } from '../shared/errors';

const STATUS_BY_REASON = {
  invalidRequest: 400,
  unauthorized: 401,
  walkerNotFound: 404,
  pledgeNotFound: 404,
  teamNotFound: 404,
  endpointNotFound: 404,
  eventMissing: 409,
  internal: 500,
  serverBusy: 503,
};
type ApiErrorReason = keyof typeof STATUS_BY_REASON;

export function createErrorResponse(
  reason: ApiErrorReason,
  message: string,
  headers?: Record<string, string>,
): Response {
  return Response.json(
    { error: { reason, message } },
    { status: STATUS_BY_REASON[reason], headers },
  );
}

export function convertErrorToResponse(error: Error): Response {
  const requestError = convertToRequestError(error);
  switch (requestError?.reason) {
    case 'invalidRequest':
    case 'teamNotFound':
    case 'eventMissing':
    case 'serverBusy':
      return createErrorResponse(requestError.reason, requestError.message);
    case 'profileMissing':
    case 'accountDeleted':
      return createErrorResponse('walkerNotFound', 'The walker does not exist or was deleted.');
    default:
      logger.error('A website request failed.', error);
      return createErrorResponse('internal', "The request failed. See the function's log.");
  }
}

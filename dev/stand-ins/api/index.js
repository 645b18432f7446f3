import { AxiosError } from 'axios';

import { createApiClient } from '../../../frontend/services/api/client';
import testLogin from '../../server/test-login.json';
import { createErrorResponse, createRoutes } from './routes';

export const API_MODES = ['normal', 'slow', 'timeout', 'offline', '400', '401', '429', '503'];
export const SLOW_RESPONSE_MS = 5000;
export const DELIVERY_DELAY_MS = 2000;

const REFUSAL_CODES = {
  400: 'invalid_request',
  401: 'unauthorized',
  429: 'rate_limited',
  503: 'service_unavailable',
};

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function parseRequest({ method, url, data, headers }) {
  return {
    method,
    path: url,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.Authorization?.replace('Bearer ', ''),
    idempotencyKey: headers['Idempotency-Key'],
  };
}

function createRefusal(mode, request) {
  const isDailyLimit = mode === '429' && request.path === '/email/send';
  return createErrorResponse(
    Number(mode),
    isDailyLimit ? 'daily_limit_reached' : REFUSAL_CODES[mode],
  );
}

/**
 * An in-memory server, plugged into the app's real API client as an axios adapter. Delivery fails
 * for addresses that start with "refused". In 'timeout' mode a request takes effect but its
 * response is lost.
 */
export function createFakeApi(initialMode = 'normal') {
  const { state, signIn, handleRequest } = createRoutes();
  const exchanges = [];
  const sockets = new Set();
  const networkListeners = new Set();
  let mode = initialMode;

  function deliverPendingEmails() {
    for (const email of state.emailsByKey.values()) {
      const failedRecipients = email.body.to.filter((address) => address.startsWith('refused'));
      const status = failedRecipients.length > 0 ? 'failed' : 'delivered';
      email.delivery = { ...email.delivery, status, failedRecipients };
      sockets.forEach((socket) => socket.onStatus(email.delivery));
    }
  }

  async function adaptRequest(config) {
    const requestMode = mode;
    const request = parseRequest(config);
    if (requestMode === 'offline') {
      exchanges.push({ request });
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const response =
      requestMode in REFUSAL_CODES ? createRefusal(requestMode, request) : handleRequest(request);
    exchanges.push({ request, response });
    if (requestMode === 'timeout') {
      await waitForDuration(config.timeout);
      throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED);
    }
    if (requestMode === 'slow') {
      await waitForDuration(SLOW_RESPONSE_MS);
    }
    if (response.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    if (request.path === '/email/send') {
      setTimeout(deliverPendingEmails, DELIVERY_DELAY_MS);
    }
    return { ...response };
  }

  const statusSocket = {
    connect(socket) {
      sockets.add(socket);
      setTimeout(socket.onConnect);
      return () => sockets.delete(socket);
    },
  };

  const getNetworkState = () => ({
    isConnected: mode !== 'offline',
    isInternetReachable: mode !== 'offline',
  });

  const network = {
    subscribe(listener) {
      networkListeners.add(listener);
      listener(getNetworkState());
      return { remove: () => networkListeners.delete(listener) };
    },
  };

  return {
    services: {
      api: createApiClient({ baseURL: 'fake:', adapter: adaptRequest }),
      network,
      statusSocket,
    },
    state,
    exchanges,
    sockets,
    deliverPendingEmails,
    listAcceptedEmails: () => [...state.emailsByKey.values()].map((email) => email.body),
    createSession: () => ({ ...signIn(testLogin.email).data, email: testLogin.email }),

    setMode(newMode) {
      mode = newMode;
      networkListeners.forEach((listener) => listener(getNetworkState()));
    },
  };
}

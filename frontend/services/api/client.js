import { create as createAxiosInstance } from 'axios';

import { ApiError, convertAxiosError } from './apiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 20_000;

function readResponseBody({ status, data }) {
  // A captive portal answers 200 with its own page.
  if (status !== 204 && typeof data !== 'object') {
    throw new ApiError('no_response');
  }
  return data;
}

const createAuthOptions = (token, headers) => ({
  headers: { Authorization: `Bearer ${token}`, ...headers },
});

/**
 * Each method resolves to the response body or rejects with an ApiError.
 *
 * @param {import('axios').CreateAxiosDefaults} axiosOptions
 */
export function createApiClient(axiosOptions) {
  const http = createAxiosInstance({ timeout: REQUEST_TIMEOUT_MS, ...axiosOptions });
  http.interceptors.response.use(readResponseBody, (error) =>
    Promise.reject(
      axiosOptions.baseURL ? convertAxiosError(error) : new ApiError('not_configured'),
    ),
  );

  return {
    /** @type {(body: Schemas['LoginRequest']) => Promise<Schemas['SignIn']>} */
    logIn: (body) => http.post('/auth/login', body),

    /** @type {(body: Schemas['MagicLinkRequest']) => Promise<void>} */
    requestMagicLink: (body) => http.post('/auth/magic', body),

    /** @type {(body: Schemas['VerificationRequest']) => Promise<Schemas['SignIn']>} */
    verifyMagicLink: (body) => http.post('/auth/magic/verify', body),

    /** @type {(token: string, body: Schemas['PasswordRequest']) => Promise<void>} */
    setPassword: (token, body) => http.put('/auth/password', body, createAuthOptions(token)),

    /** @type {(token: string) => Promise<void>} */
    logOut: (token) => http.post('/auth/logout', undefined, createAuthOptions(token)),

    /** @type {(token: string) => Promise<void>} */
    deleteAccount: (token) => http.delete('/auth/account', createAuthOptions(token)),

    /** @type {(token: string, file: object) => Promise<Schemas['Attachment']>} */
    uploadAttachment(token, file) {
      const form = new FormData();
      form.append('file', file);
      return http.post('/email/attachments', form, createAuthOptions(token));
    },

    /**
     * @param {Schemas['SendRequest']} body
     * @returns {Promise<Schemas['AcceptedEmail']>}
     */
    sendEmail: (token, body, idempotencyKey) =>
      http.post(
        '/email/send',
        body,
        createAuthOptions(token, { 'Idempotency-Key': idempotencyKey }),
      ),

    /** @type {(token: string, emailId: string) => Promise<Schemas['EmailStatus']>} */
    getEmailStatus: (token, emailId) => http.get(`/email/${emailId}`, createAuthOptions(token)),
  };
}

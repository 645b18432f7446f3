import { createSequentialId } from '../../../frontend/test/builders';
import testLogin from '../../server/test-login.json';

/** The fake sends no mail: every requested magic link has this code and this token. */
export const MAGIC_CODE = '12345678';
export const MAGIC_TOKEN = 'dev-link-token';

export function createErrorResponse(status, code) {
  return { status, data: { code, message: code } };
}

/** Returns the fake server's state, and `handleRequest`, which maps a request to a response. */
export function createRoutes() {
  const adultIdsByEmail = new Map();
  const magicLinkEmails = new Set();
  const state = {
    tokens: new Set(),
    emailsByKey: new Map(),
    password: testLogin.password,
    isSignInRecent: true,
  };

  function signIn(email) {
    const token = createSequentialId();
    state.tokens.add(token);
    state.isSignInRecent = true;
    adultIdsByEmail.set(email, adultIdsByEmail.get(email) ?? createSequentialId());
    return { status: 200, data: { token, adultUserId: adultIdsByEmail.get(email) } };
  }

  function revokeToken({ token }) {
    state.tokens.delete(token);
    return { status: 204 };
  }

  const publicRoutes = {
    'post /auth/login': ({ body }) =>
      body.email === testLogin.email && body.password === state.password
        ? signIn(body.email)
        : createErrorResponse(401, 'invalid_credentials'),

    'post /auth/magic'({ body }) {
      magicLinkEmails.add(body.email);
      return { status: 204 };
    },

    'post /auth/magic/verify'({ body }) {
      const hasSecret = body.token === MAGIC_TOKEN || body.code === MAGIC_CODE;
      if (hasSecret && magicLinkEmails.delete(body.email)) {
        return signIn(body.email);
      }
      return createErrorResponse(401, body.token ? 'invalid_link' : 'invalid_code');
    },
  };

  const authorizedRoutes = {
    'post /auth/logout': revokeToken,
    'delete /auth/account': revokeToken,
    'post /email/attachments': () => ({
      status: 201,
      data: { attachmentId: createSequentialId() },
    }),

    'put /auth/password'({ body }) {
      if (!state.isSignInRecent) {
        return createErrorResponse(403, 'reauthentication_required');
      }
      state.password = body.password;
      return { status: 204 };
    },

    'post /email/send'({ body, idempotencyKey }) {
      if (!state.emailsByKey.has(idempotencyKey)) {
        const delivery = { emailId: createSequentialId(), status: 'pending', failedRecipients: [] };
        state.emailsByKey.set(idempotencyKey, { body, delivery });
      }
      return {
        status: 200,
        data: { emailId: state.emailsByKey.get(idempotencyKey).delivery.emailId },
      };
    },
  };

  function getEmailStatus({ path }) {
    const email = [...state.emailsByKey.values()].find(
      ({ delivery }) => path === `/email/${delivery.emailId}`,
    );
    return email ? { status: 200, data: email.delivery } : createErrorResponse(404, 'not_found');
  }

  function handleRequest(request) {
    const routeName = `${request.method} ${request.path}`;
    if (routeName in publicRoutes) {
      return publicRoutes[routeName](request);
    }
    if (!state.tokens.has(request.token)) {
      return createErrorResponse(401, 'unauthorized');
    }
    return (authorizedRoutes[routeName] ?? getEmailStatus)(request);
  }

  return { state, signIn, handleRequest };
}

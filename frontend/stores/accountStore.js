import { createStore } from 'zustand';

// Longer than a link's lifetime, so that a late link is reported as expired and not ignored.
const PENDING_SIGN_IN_TTL_MS = 24 * 60 * 60 * 1000;

/** The adult's sign-in. Actions that call the server reject with an ApiError. */
export function createAccountStore({ api, tokenStore, appSettingsStore }) {
  const { updateAppSettings } = appSettingsStore.getState();
  const verifyingLinkTokens = new Set();

  // A keychain failure must not stop the app: without a matching adultUserId no token is used.
  const deleteStoredSession = () => tokenStore.deleteSession().catch(() => {});

  // Signing out must work offline. A token that is erased but not revoked expires unused.
  const revokeSession = (session) => session && api.logOut(session.token).catch(() => {});

  return createStore((set, get) => {
    function setPendingSignIn(pendingSignIn) {
      updateAppSettings({ pendingSignIn });
      set({ pendingSignIn, linkResult: null });
    }

    async function startSession({ token, adultUserId }, email) {
      const session = { token, adultUserId, email };
      await tokenStore.saveSession(session);
      revokeSession(get().session);
      updateAppSettings({ adultUserId, lastEmail: email, pendingSignIn: null });
      set({
        session,
        lastEmail: email,
        pendingSignIn: null,
        isSessionExpired: false,
        linkResult: null,
      });
    }

    function endSession({ isSessionExpired }) {
      const lastEmail = isSessionExpired ? get().lastEmail : '';
      updateAppSettings({ adultUserId: null, lastEmail });
      set({ session: null, lastEmail, isSessionExpired, linkResult: null });
      return deleteStoredSession();
    }

    return {
      /** `{ token, adultUserId, email }`, or null when signed out. */
      session: null,
      isSessionExpired: false,
      /** The address of the current or expired session. */
      lastEmail: '',
      /** `{ email, requestedAtMs }` of the magic link that the app is waiting for. */
      pendingSignIn: null,
      /** `{ errorCode }` of the last opened magic link, until it is dismissed. */
      linkResult: null,

      async load() {
        const { appSettings, isUnreadable } = appSettingsStore.getState();
        const { adultUserId, lastEmail = '', pendingSignIn } = appSettings;
        const storedSession = await tokenStore.readSession().catch(() => null);
        const session = storedSession?.adultUserId === adultUserId ? storedSession : null;
        // The iOS keychain outlives a reinstall.
        if (storedSession && !session && !isUnreadable()) {
          await deleteStoredSession();
        }
        const isPending =
          pendingSignIn && Date.now() - pendingSignIn.requestedAtMs < PENDING_SIGN_IN_TTL_MS;
        set({
          session,
          lastEmail: session?.email ?? lastEmail,
          pendingSignIn: isPending ? pendingSignIn : null,
        });
      },

      async signInWithPassword({ email, password }) {
        await startSession(await api.logIn({ email, password }), email);
      },

      async requestMagicLink(email) {
        await api.requestMagicLink({ email });
        setPendingSignIn({ email, requestedAtMs: Date.now() });
      },

      cancelMagicLink: () => setPendingSignIn(null),

      async signInWithCode(code) {
        const { email } = get().pendingSignIn;
        await startSession(await api.verifyMagicLink({ email, code }), email);
      },

      /** Reports through `linkResult`. Ignores a link unless this device is waiting for one. */
      async signInWithLink(token) {
        const email = get().pendingSignIn?.email;
        if (!email || verifyingLinkTokens.has(token)) {
          return;
        }
        verifyingLinkTokens.add(token);
        try {
          await startSession(await api.verifyMagicLink({ email, token }), email);
          set({ linkResult: { errorCode: null } });
        } catch (error) {
          set({ linkResult: { errorCode: error.code ?? 'internal_error' } });
        } finally {
          verifyingLinkTokens.delete(token);
        }
      },

      dismissLinkResult: () => set({ linkResult: null }),

      /** Calls `sendRequest(token)`, and ends the session if the server rejects its token. */
      async sendAuthorized(sendRequest) {
        const { session } = get();
        try {
          return await sendRequest(session.token);
        } catch (error) {
          if (error.status === 401 && get().session === session) {
            await endSession({ isSessionExpired: true });
          }
          throw error;
        }
      },

      setPassword: (password) =>
        get().sendAuthorized((token) => api.setPassword(token, { password })),

      async signOut() {
        revokeSession(get().session);
        await endSession({ isSessionExpired: false });
      },

      async deleteAccount() {
        await get().sendAuthorized(api.deleteAccount);
        await endSession({ isSessionExpired: false });
      },
    };
  });
}

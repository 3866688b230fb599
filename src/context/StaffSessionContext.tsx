import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {Api} from '../services/api';
import type {ApiConfig} from '../services/api/client';
import {createQueryClient} from '../services/queries/queryClient';
import {
  type Authentication,
  readAuthentication,
  writeAuthentication,
} from '../services/storage/authentication';
import {openAccountStorage} from '../services/storage/RecordStorage';
import {loadStores} from '../services/sync/stores';
import type {Permission, SignInRequest, StaffSession} from '../types/api';
import {useLoadedValue} from './useLoadedValue';
import {useRequiredContext} from './useRequiredContext';

type StaffSessionContextValue = Authentication & {
  api: Api;
  apiConfig: ApiConfig;
  signIn: (request: SignInRequest) => Promise<void>;
  signOut: () => void;
};

const StaffSessionContext = createContext<StaffSessionContextValue | undefined>(
  undefined,
);

/** Each token has its own API client and query cache, so that no data passes to the next user. */
export function StaffSessionProvider({
  apiConfig,
  children,
}: PropsWithChildren<{apiConfig: ApiConfig}>): ReactNode {
  const storedAuthentication = useLoadedValue(readAuthentication);
  const [authentication = storedAuthentication, setAuthentication] =
    useState<Authentication>();
  const token = authentication?.staffSession?.token;

  const {api, queryClient} = useMemo(() => {
    // A late 401 for an earlier token must not end the current staff session.
    const onUnauthorized = (): void =>
      setAuthentication((current = storedAuthentication) =>
        current?.staffSession?.token === token
          ? {...current, staffSession: undefined}
          : current,
      );
    return {
      api: new Api(apiConfig, token ? {token, onUnauthorized} : undefined),
      queryClient: createQueryClient(),
    };
  }, [apiConfig, storedAuthentication, token]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useEffect(() => {
    if (authentication) {
      writeAuthentication(authentication).catch(console.warn);
    }
  }, [authentication]);

  if (!authentication) {
    return null;
  }

  const signIn = async (request: SignInRequest): Promise<void> => {
    const staffSession = await api.signIn(request);
    const {institutionId, institutionName, userId, timeZone} = staffSession;
    const expiredUser = authentication.user;
    if (
      expiredUser &&
      (expiredUser.institutionId !== institutionId ||
        expiredUser.userId !== userId)
    ) {
      const {workSessions} = await loadStores(
        openAccountStorage(expiredUser),
        expiredUser.timeZone,
      );
      await workSessions.finishCheckOuts().catch(console.warn);
    }
    setAuthentication({
      staffSession,
      lastInstitution: {id: institutionId, name: institutionName},
      user: {institutionId, userId, timeZone, username: request.username},
    });
  };

  const signOut = (): void => {
    // Offline, the token cannot be revoked. It is deleted from the phone, and expires on the server.
    api.signOut().catch(() => {});
    setAuthentication({lastInstitution: authentication.lastInstitution});
  };

  return (
    <StaffSessionContext
      value={{...authentication, api, apiConfig, signIn, signOut}}>
      <QueryClientProvider key={token} client={queryClient}>
        {children}
      </QueryClientProvider>
    </StaffSessionContext>
  );
}

export function useAuthentication(): StaffSessionContextValue {
  return useRequiredContext(StaffSessionContext, 'StaffSessionProvider');
}

export function useApi(): Api {
  return useAuthentication().api;
}

export function useStaffSession(): StaffSession {
  const {staffSession} = useAuthentication();
  if (!staffSession) {
    throw new Error('useStaffSession requires a signed-in user.');
  }
  return staffSession;
}

export function useHasPermission(permission: Permission): boolean {
  return useStaffSession().permissions.includes(permission);
}

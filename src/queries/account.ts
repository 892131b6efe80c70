import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  unwrap,
  useApi,
  type NotificationPreferences,
  type Profile,
  type SignInRequest,
} from '@/api';
import { useSession } from '@/session';

import { queryKeys } from './keys';

export function useRequestCodeMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.POST('/auth/code', { body: { email } }),
  });
}

export function useVerifyCodeMutation() {
  const api = useApi();
  const startSession = useSession((state) => state.startSession);
  return useMutation({
    mutationFn: async (body: SignInRequest) =>
      startSession(await unwrap(api.POST('/auth/verify', { body }))),
  });
}

/** Signs out on this device even when the server cannot be reached to revoke the session. */
export function useSignOutMutation() {
  const api = useApi();
  const endSession = useSession((state) => state.endSession);
  return useMutation({
    mutationFn: () => api.DELETE('/auth/session'),
    onSettled: endSession,
  });
}

/** Keeps the session's account current with changes made on another device. */
export function useAccountRefresh() {
  const api = useApi();
  const setAccount = useSession((state) => state.setAccount);
  useQuery({
    queryKey: queryKeys.account,
    queryFn: async () => {
      const account = await unwrap(api.GET('/me'));
      await setAccount(account);
      return account;
    },
    meta: { isPersisted: false },
  });
}

export function useUpdateProfileMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const setAccount = useSession((state) => state.setAccount);
  return useMutation({
    mutationFn: (body: Profile) => unwrap(api.PUT('/me/profile', { body })),
    async onSuccess(account) {
      await setAccount(account);
      // Rosters show the name, and eligibility depends on the birth date and gender.
      void queryClient.invalidateQueries({ queryKey: queryKeys.teams });
      void queryClient.invalidateQueries({ queryKey: queryKeys.tournaments });
    },
  });
}

export function useUpdateNotificationPreferencesMutation() {
  const api = useApi();
  const setAccount = useSession((state) => state.setAccount);
  return useMutation({
    // Each request carries every preference, so quick taps must reach the server in order.
    scope: { id: 'notification-preferences' },
    mutationFn: (body: NotificationPreferences) =>
      unwrap(api.PUT('/me/notification-preferences', { body })),
    onSuccess: setAccount,
  });
}

export function useDeletionPreviewQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.deletionPreview,
    queryFn: () => unwrap(api.GET('/me/deletion-preview')),
    // An outdated list of consequences is worse than none.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** `onDeleted` runs even though ending the session unmounts the caller. */
export function useDeleteAccountMutation(onDeleted: () => void) {
  const api = useApi();
  const endSession = useSession((state) => state.endSession);
  return useMutation({
    mutationFn: () => api.DELETE('/me'),
    onSuccess: () => endSession().then(onDeleted),
  });
}

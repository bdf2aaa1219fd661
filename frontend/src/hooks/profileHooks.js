import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  getProfile,
  requestDeletion,
  setPassword,
  updateProfile,
} from '../services/profileService';
import { setCurrentUser } from '../stores/loginStore';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';

/** Keeps the user of `useCurrentUser` equal to the server's. Returns the query. */
export function useProfileSync() {
  const query = useQuery({
    queryKey: queryKeys.profile,
    queryFn: ({ signal }) => getProfile(signal),
  });
  useEffect(() => {
    if (query.data) setCurrentUser(query.data);
  }, [query.data]);
  return query;
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, user);
    },
  });
}

export function useSetPassword() {
  return useApiMutation({ mutationFn: setPassword, invalidatedKeys: [queryKeys.profile] });
}

export function useRequestDeletion(options) {
  return useApiMutation({
    ...options,
    mutationFn: requestDeletion,
    invalidatedKeys: [queryKeys.profile, queryKeys.jobLists, queryKeys.membership],
  });
}

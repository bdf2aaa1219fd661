import { useMutation, useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import { getLanguage } from '../i18n';
import {
  createPasswordLogin,
  getConfig,
  sendEmailLink,
  verifyEmailCode,
} from '../services/accountService';
import { startLogin } from '../stores/loginStore';
import { queryKeys } from './queryKeys';

export function usePasswordSignIn() {
  return useMutation({ mutationFn: createPasswordLogin, onSuccess: startLogin });
}

export function useSendEmailLink() {
  return useMutation({ mutationFn: (email) => sendEmailLink({ email, language: getLanguage() }) });
}

export function useVerifyEmailCode(options) {
  return useMutation({
    ...options,
    mutationFn: (request) => verifyEmailCode({ ...request, language: getLanguage() }),
    onSuccess: startLogin,
  });
}

export function useConfig() {
  return useQuery({ queryKey: queryKeys.config, queryFn: getConfig, ...PERSISTED_QUERY });
}

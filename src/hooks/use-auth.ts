import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { requestSignInCode, verifySignInCode, type VerifyRequest } from '@/services/auth.service';

export function useRequestCode() {
  const { apiClient } = useDependencies();
  return useMutation({ mutationFn: (email: string) => requestSignInCode(apiClient, email) });
}

export function useVerifyCode() {
  const { apiClient, sessionManager } = useDependencies();
  return useMutation({
    mutationFn: async (request: VerifyRequest) =>
      sessionManager.signIn(await verifySignInCode(apiClient, request)),
  });
}

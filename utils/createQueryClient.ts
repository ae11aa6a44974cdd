import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

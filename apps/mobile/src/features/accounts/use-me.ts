import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { meSchema, type Me } from '@tavola/contract/accounts';
import { api } from '../../data/api.ts';
import { unwrap, userQueryKey } from '../../data/query.ts';
import { useSession } from '../../data/session.ts';

export function useMe(): UseQueryResult<Me> {
  const user = useSession();
  return useQuery({
    queryKey: userQueryKey(user?.userId, 'me'),
    queryFn: () => unwrap(api('/api/me', { schema: meSchema })),
    enabled: user?.expired === false,
  });
}

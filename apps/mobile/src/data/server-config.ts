import { useQuery } from '@tanstack/react-query';
import { configSchema, type Config } from '@tavola/contract/config';
import { api } from './api.ts';
import { unwrap } from './query.ts';
import { settingsStore } from './stores.ts';

function lastKnownConfig(): Config | undefined {
  return configSchema.safeParse(JSON.parse(String(settingsStore.getValue('serverConfig') ?? null))).data;
}

async function fetchConfig(): Promise<Config> {
  const config = await unwrap(api('/api/config', { schema: configSchema, token: null }));
  settingsStore.setValue('serverConfig', JSON.stringify(config));
  return config;
}

/** What the server offers: the last known answer offline, and undefined before the first one. */
export function useServerConfig(): Config | undefined {
  return useQuery({
    queryKey: ['config'],
    queryFn: fetchConfig,
    initialData: lastKnownConfig,
    initialDataUpdatedAt: 0,
    staleTime: 5 * 60_000,
  }).data;
}

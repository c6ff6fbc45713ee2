import type { Services } from '@/services/services';
import type { AppDataRepository } from '@/storage/app-data-repository';

import { createAppStore, type AppStore } from './create-app-store';
import { setPendingUrl } from './ui-slice';

/** Rejects when the stored data cannot be loaded. The launch URL is known before the first render. */
export async function loadAppStore(services: Services, repository: AppDataRepository): Promise<AppStore> {
  const [storedAppData, initialUrl] = await Promise.all([repository.loadAppData(), services.links.getInitialUrl()]);
  const store = createAppStore({ services, repository, storedAppData });
  store.dispatch(setPendingUrl(initialUrl));
  return store;
}

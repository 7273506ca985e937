import type { NetworkMetadata } from '@/models/transit';
import { createLazyGetter } from '@/utils/createLazyGetter';

export const getNetworkMetadata = createLazyGetter(
  () => require('@assets/data/network.json') as NetworkMetadata,
);

import type { ReactNode } from 'react';
import type { StorageFailure } from '../../services/historyStore';
import { Banner } from '../common/Banner';

const DETAILS: Record<StorageFailure, string> = {
  'storage-limit': 'There is no room for more. Delete some old results first.',
  'storage-error': 'Check that your phone has free space, then try again.',
};

type StorageFailureBannerProps = { action: 'save' | 'delete'; failure: StorageFailure | null };

export function StorageFailureBanner({ action, failure }: StorageFailureBannerProps): ReactNode {
  return failure && <Banner tone="danger" title={`Couldn't ${action}`} detail={DETAILS[failure]} />;
}

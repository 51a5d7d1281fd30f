import type {
  MlsChoice,
  Page,
  Verification,
  VerificationInput,
  VerificationStatus,
} from '@mls/core/contracts';
import { api } from './client';
import { hasCode } from './errors';

export const getMlsChoices = async () => (await api.get<Page<MlsChoice>>('/mls')).items;

export async function getLatestVerification() {
  try {
    return await api.get<Verification>('/mls/verifications/latest');
  } catch (error) {
    if (hasCode(error, 'notFound')) return null;
    throw error;
  }
}

export const requestVerification = (input: VerificationInput) => api.post('/mls/verifications', input);

export const confirmVerification = (code: string) => api.post('/mls/verifications/confirm', { code });

/** Only the demo server has this route. */
export const setDemoVerification = (status: VerificationStatus) => api.post('/demo/verification', { status });

import type { ExportRequest, Logo, PdfExport } from '@mls/core/contracts';
import type { ImagePickerAsset } from 'expo-image-picker';
import { api } from './client';
import { ApiError, timedOut } from './errors';
import { photoPart } from './photoPart';
import { UPLOAD_TIMEOUT_MS } from './photos';

const POLL_MS = 400;
const PATIENCE_MS = 60_000;

/** Queues an export and waits for its link. */
export async function makePdf(request: ExportRequest, signal: AbortSignal) {
  const deadline = Date.now() + PATIENCE_MS;
  let made = await api.post<PdfExport>('/exports', request);
  while (made.status === 'queued') {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    if (signal.aborted || Date.now() > deadline) throw timedOut();
    made = await api.get<PdfExport>(`/exports/${made.id}`);
  }
  if (made.url === null) throw new ApiError('internal', 'The server couldn’t finish it. Nothing was lost.');
  return { ...made, url: made.url };
}

export const getLogo = () => api.get<Logo>('/me/logo');

export function saveLogo(asset: ImagePickerAsset) {
  const form = new FormData();
  form.append('logo', photoPart(asset));
  return api.put<Logo>('/me/logo', form, { timeout: UPLOAD_TIMEOUT_MS });
}

export const removeLogo = () => api.delete<Logo>('/me/logo');

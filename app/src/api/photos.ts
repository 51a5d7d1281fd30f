import type { ListingCondition, SubjectPhotos } from '@mls/core/contracts';
import type { ImagePickerAsset } from 'expo-image-picker';
import { api } from './client';
import { photoPart } from './photoPart';

/** A large photo on a weak signal takes much longer than other calls. */
export const UPLOAD_TIMEOUT_MS = 120_000;

export interface SubjectAddress {
  conversationId: string;
  subjectKey: string;
}

const photosOf = ({ conversationId, subjectKey }: SubjectAddress) =>
  `/conversations/${conversationId}/subjects/${encodeURIComponent(subjectKey)}/photos`;

export const getListingCondition = (listingKey: string) =>
  api.get<ListingCondition>(`/listings/${encodeURIComponent(listingKey)}/condition`);

export const getSubjectPhotos = (subject: SubjectAddress) => api.get<SubjectPhotos>(photosOf(subject));

export function addSubjectPhoto(subject: SubjectAddress, asset: ImagePickerAsset) {
  const form = new FormData();
  form.append('photo', photoPart(asset));
  return api.post<SubjectPhotos>(photosOf(subject), form, { timeout: UPLOAD_TIMEOUT_MS });
}

export const removeSubjectPhoto = (subject: SubjectAddress, photoId: string) =>
  api.delete<SubjectPhotos>(`${photosOf(subject)}/${photoId}`);

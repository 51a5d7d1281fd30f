import type {
  About,
  CodeSignIn,
  PasswordChange,
  PasswordSignIn,
  ProfileInput,
  Session,
  User,
} from '@mls/core/contracts';
import type { z } from 'zod';
import { api } from './client';

export const getAbout = () => api.get<About>('/about');

export const requestCode = (email: string) => api.post('/auth/otp/request', { email });

export const signInWithCode = (input: z.infer<typeof CodeSignIn>) =>
  api.post<Session>('/auth/otp/verify', input);

export const signInWithPassword = (input: z.infer<typeof PasswordSignIn>) =>
  api.post<Session>('/auth/password', input);

export const revokeSession = () => api.post('/auth/sign-out');

export const getUser = () => api.get<User>('/me');

export const updateProfile = (input: ProfileInput) => api.patch<User>('/me', input);

export const changePassword = (input: z.infer<typeof PasswordChange>) => api.put('/me/password', input);

export const deleteAccount = () => api.delete('/me');

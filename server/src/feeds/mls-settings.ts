import { z } from 'zod';

export const MlsId = z.string().regex(/^[a-z\d][\w-]{0,39}$/i, 'Use up to 40 letters, digits, - and _.');

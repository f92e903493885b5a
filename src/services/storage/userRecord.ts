import { z } from 'zod';
import type { User } from '../api/types';
import type { RecordType } from './recordType';

/** The signed-in user. The session's token is in the keychain. */
export const userRecord: RecordType<User> = {
  name: 'user',
  schema: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    isCurator: z.boolean(),
    termsAccepted: z.boolean(),
    createdAt: z.string(),
  }),
};

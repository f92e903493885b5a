import { z } from 'zod';
import { countCharacters } from './editing/limits';

const SIGN_IN_CODE_LENGTH = 6;
export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }).max(MAX_EMAIL_LENGTH))
  .refine(email => /@.+\..+/.test(email));

/** Keeps only the digits, so that a code pasted with its spaces works. */
export const signInCodeSchema = z
  .string()
  .transform(text => text.replace(/\D/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH));

export const displayNameSchema = z
  .string()
  .trim()
  .refine(name => {
    const length = countCharacters(name);
    return (
      length >= DISPLAY_NAME_LENGTH.min && length <= DISPLAY_NAME_LENGTH.max
    );
  });

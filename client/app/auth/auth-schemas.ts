import { z } from 'zod';

export const codeLength = 6;

const emailSchema = z.string().trim().pipe(z.email());

export const newPasswordSchema = z.string().min(8).max(72);

export const addressSchema = z.object({ address: z.string().trim().min(1).max(254) });

/** `email` also takes a phone, because a user who signed up by SMS can set a password. */
export const signInSchema = z.object({
  email: addressSchema.shape.address,
  password: z.string().min(1),
});

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const codeSchema = z.object({ code: z.string().length(codeLength) });

export const passwordResetSchema = codeSchema.extend({ password: newPasswordSchema });

import { z } from 'zod';
import { LIMITS } from './limits';
import { characterCount, cleanLine } from './text';

export const idSchema = z.uuid();
/** Milliseconds since the epoch. */
export const timestampSchema = intBetween(0, Date.UTC(9999, 0));
export const zeroOrOneSchema = z.literal([0, 1]);

export function intBetween(min: number, max: number): z.ZodInt {
  return z.int().min(min).max(max);
}

/** One cleaned line of text, its length counted in characters. */
export function lineSchema(min: number, max: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanLine)
    .refine((text) => characterCount(text) >= min, 'must not be empty')
    .refine((text) => characterCount(text) <= max, `must be at most ${max} characters`);
}

/** Cleaned text that keeps its line breaks, its length counted in characters. */
export function linesSchema(max: number): z.ZodString {
  return z
    .string()
    .overwrite((text) =>
      text
        .split('\n')
        .map(cleanLine)
        .join('\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim(),
    )
    .refine((text) => characterCount(text) <= max, `must be at most ${max} characters`);
}

export const nameSchema = lineSchema(1, LIMITS.nameLength);
export const optionalNameSchema = lineSchema(0, LIMITS.nameLength);

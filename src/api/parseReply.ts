import * as z from 'zod';

import { zCommandStatus, zLanguage, zRole, zStoredMode } from './generated/zod.gen';

/** What a newer value reads as, in the enums that a reply cannot do without and lack `unknown`. */
const FALLBACK_VALUES = new Map<z.core.SomeType, string>([
  [zCommandStatus, 'pending'],
  [zLanguage, 'en'],
  [zRole, 'member'],
  [zStoredMode, 'auto'],
]);

/** Marks a value that has no fallback, and each object that requires it. */
const UNREADABLE = Symbol('unreadable');

function replaceInEnum(schema: z.ZodEnum, value: unknown): unknown {
  if (typeof value !== 'string' || schema.options.includes(value)) return value;
  if (schema.options.includes('unknown')) return 'unknown';
  return FALLBACK_VALUES.get(schema) ?? UNREADABLE;
}

function replaceInObject(schema: z.ZodObject, value: object): unknown {
  const entries = Object.entries(value).map(([key, field]) => [
    key,
    key in schema.shape ? replaceUnknownValues(schema.shape[key], field) : field,
  ]);
  return entries.some(([, field]) => field === UNREADABLE)
    ? UNREADABLE
    : Object.fromEntries(entries);
}

function replaceUnknownValues(schema: z.core.SomeType, value: unknown): unknown {
  if (schema instanceof z.ZodEnum) return replaceInEnum(schema, value);
  if (schema instanceof z.ZodObject && typeof value === 'object' && value !== null)
    return replaceInObject(schema, value);
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value
      .map((item) => replaceUnknownValues(schema.element, item))
      .filter((item) => item !== UNREADABLE);
  }
  if (schema instanceof z.ZodNullable) {
    const result = replaceUnknownValues(schema.unwrap(), value);
    return result === UNREADABLE ? null : result;
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    const result = replaceUnknownValues(schema.unwrap(), value);
    return result === UNREADABLE ? undefined : result;
  }
  return value;
}

/**
 * Validates a reply or a live event from a server of any version, or throws a `ZodError`.
 *
 * A field that an older server omits takes the schema's default. An enum value from a newer server
 * becomes `unknown` or its fallback; failing that, the nearest list item, nullable field or optional
 * field around it is left out.
 */
export function parseReply<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  const result = schema.safeParse(data);
  return result.success ? result.data : schema.parse(replaceUnknownValues(schema, data));
}

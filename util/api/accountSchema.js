import { array, number, object, string } from 'yup';

import { requiredText, timestamp } from './fieldSchemas';

export const tokenSchema = object({ token: requiredText }).required();

/** `status` and `products` accept any text, because a newer server may add values. */
export const registrationSchema = object({
  registrationId: requiredText,
  badgeCode: requiredText,
  fullName: requiredText,
  email: requiredText,
  category: string().defined(),
  products: array(requiredText).required(),
  status: requiredText,
  attendance: array(
    object({ day: number().integer().required(), checkedInAt: timestamp }),
  ).required(),
}).required();

/** Returns `value` without the fields that `schema` lacks. Throws when `value` is invalid. */
export function parseStrictly(schema, value) {
  return schema.cast(schema.validateSync(value, { strict: true }), { stripUnknown: true });
}

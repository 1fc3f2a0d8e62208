import { z } from 'zod';

import type { Customer, CustomerChanges } from '../../api/generated';
import { zCustomerChanges } from '../../api/generated/zod.gen';
import { formatPhone } from '../../utils/formatPhone';

export const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 50;

export const customerFormSchema = zCustomerChanges
  .omit({ areFollowUpsEnabled: true })
  .required()
  .extend({ newTag: z.string() });

export type CustomerFormValues = z.infer<typeof customerFormSchema>;

/** Ignores text that is blank, or that differs from an existing tag only in case. */
export function appendTag(tags: string[], text: string): string[] {
  const newTag = text.trim();
  const isDuplicate = tags.some((tag) => tag.toLowerCase() === newTag.toLowerCase());
  return newTag === '' || isDuplicate ? tags : [...tags, newTag];
}

export function toFormValues({ name, phone, notes, tags }: Customer): CustomerFormValues {
  return { name, phone: phone ? formatPhone(phone) : '', notes, tags, newTag: '' };
}

/** Returns only the edited fields, so that a save keeps a colleague's edits to the others. */
export function getCustomerChanges(
  initialValues: CustomerFormValues,
  values: CustomerFormValues,
): CustomerChanges {
  const { name, phone, notes } = values;
  const tags = appendTag(values.tags, values.newTag);
  return {
    ...(name !== initialValues.name && { name }),
    ...(phone !== initialValues.phone && { phone }),
    ...(notes !== initialValues.notes && { notes }),
    ...(tags.join('\n') !== initialValues.tags.join('\n') && { tags }),
  };
}

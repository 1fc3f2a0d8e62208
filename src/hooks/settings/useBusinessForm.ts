import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { zUpdateBusinessRequest } from '../../api/generated/zod.gen';

const formSchema = zUpdateBusinessRequest
  .pick({ name: true, type: true, timezone: true, defaultLanguage: true })
  .required();

export type BusinessFormValues = z.infer<typeof formSchema>;

export function useBusinessForm({
  name,
  type,
  timezone,
  defaultLanguage,
}: BusinessFormValues): UseFormReturn<BusinessFormValues> {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, type, timezone, defaultLanguage },
  });
}

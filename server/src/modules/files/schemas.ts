import { z } from 'zod';

export const fileSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationMs: z.int().nullable(),
  })
  .meta({ id: 'StoredFile' });

export const uploadQuerySchema = z.object({
  name: z
    .string()
    .optional()
    .meta({ description: 'Replaces the file name in the multipart header.' }),
});

export type FileView = z.infer<typeof fileSchema>;

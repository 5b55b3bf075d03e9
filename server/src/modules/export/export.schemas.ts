import { z } from 'zod';

export const dataExportSchema = z
  .object({
    exportedAt: z.date(),
    photos: z
      .array(
        z.object({ id: z.uuid(), purpose: z.string(), state: z.string(), createdAt: z.date() }),
      )
      .describe('Each file is at `GET /photos/{photoId}`.'),
    records: z.record(z.string(), z.array(z.unknown())).describe('Stored rows, by section.'),
  })
  .meta({ id: 'DataExport' });

export type DataExport = z.infer<typeof dataExportSchema>;

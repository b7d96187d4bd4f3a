import { z } from 'zod';

export const anyStaffId = '';

export const entrySchema = z.object({
  clientId: z.string().min(1),
  serviceId: z.string().min(1),
  staffId: z.string(),
  dateFrom: z.string(),
  dateTo: z.string(),
});

export type EntryValues = z.infer<typeof entrySchema>;

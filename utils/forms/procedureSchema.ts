import { z } from 'zod/v3';

import { MAX_PROCEDURE_NAME_LENGTH, MAX_PROCEDURE_QUANTITY } from '~/domain/procedures/procedure';
import { asErrorKey, notesSchema } from '~/utils/forms/fieldSchemas';

export const procedureSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, asErrorKey('procedures.nameRequired'))
    .max(MAX_PROCEDURE_NAME_LENGTH, asErrorKey('procedures.nameTooLong')),
  category: z.string(),
  quantity: z.number().int().min(1).max(MAX_PROCEDURE_QUANTITY),
  notes: notesSchema,
});

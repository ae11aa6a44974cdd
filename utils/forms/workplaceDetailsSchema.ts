import { z } from 'zod/v3';

import { MAX_NAME_LENGTH } from '~/domain/limits';
import { formatCnpj, parseCnpj } from '~/domain/workplaces/cnpj';
import { suggestCode } from '~/domain/workplaces/suggestions';
import { type Workplace, WORKPLACE_COLORS } from '~/domain/workplaces/workplace';
import type { WorkplaceDetails } from '~/services/workplaces/saveWorkplace';
import { asErrorKey, rejectValue } from '~/utils/forms/fieldSchemas';

const CODE_PATTERN = /^([A-Z0-9]{2,3})?$/;

/** A blank code becomes a suggested one that is not in `usedCodes`. */
export function createDetailsSchema(usedCodes: readonly string[]) {
  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, asErrorKey('workplaces.errors.nameRequired'))
        .max(MAX_NAME_LENGTH, asErrorKey('workplaces.errors.nameTooLong')),
      code: z
        .string()
        .trim()
        .toUpperCase()
        .regex(CODE_PATTERN, asErrorKey('workplaces.errors.codeInvalid')),
      color: z.enum(WORKPLACE_COLORS),
      cnpj: z
        .string()
        .trim()
        .transform((text, context) =>
          text === ''
            ? null
            : (parseCnpj(text) ?? rejectValue(context, 'workplaces.errors.cnpjInvalid'))
        ),
      timeZone: z.string(),
      detectionEnabled: z.boolean(),
      pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
      radiusM: z.number(),
    })
    .refine(({ detectionEnabled, pin }) => !detectionEnabled || pin !== null, {
      path: ['pin'],
      message: asErrorKey('workplaces.errors.pinRequired'),
    })
    .transform(({ pin, code, ...details }): WorkplaceDetails => ({
      ...details,
      code: code || suggestCode(details.name, usedCodes),
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
    }));
}

export type DetailsInput = z.input<ReturnType<typeof createDetailsSchema>>;

export function toDetailsInput(workplace: Workplace): DetailsInput {
  const { name, code, color, cnpj, timeZone, detectionEnabled, lat, lng, radiusM } = workplace;
  const pin = lat === null || lng === null ? null : { lat, lng };
  return {
    name,
    code,
    color,
    cnpj: formatCnpj(cnpj ?? ''),
    timeZone,
    detectionEnabled,
    pin,
    radiusM,
  };
}

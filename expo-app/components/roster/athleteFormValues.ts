import { athleteInputSchema, type Athlete } from '@loadcall/shared/models/roster';
import { isStandardClass, parseClasses } from '@loadcall/shared/roster/classes';
import { z } from 'zod';

export const athleteFormSchema = athleteInputSchema
  .extend({ otherClasses: z.string() })
  .transform(({ otherClasses, ...athlete }) => ({
    ...athlete,
    classes: [...athlete.classes, ...parseClasses(otherClasses)],
  }))
  .refine(({ classes }) => athleteInputSchema.shape.classes.safeParse(classes).success, {
    path: ['otherClasses'],
  });

export function buildAthleteValues(athlete?: Athlete): z.input<typeof athleteFormSchema> {
  const classes = athlete?.classes ?? [];
  return {
    name: athlete?.name ?? '',
    bib: athlete?.bib ?? '',
    delegation: athlete?.delegation ?? '',
    classes: classes.filter(isStandardClass),
    otherClasses: classes.filter((className) => !isStandardClass(className)).join(', '),
  };
}

import { insertHistory } from '~/dev/sampleData/history';
import { insertLongValues, insertPhysician } from '~/dev/sampleData/physician';
import { insertReviewCases } from '~/dev/sampleData/reviewCases';
import type { DatabaseContext } from '~/services/databaseContext';

/** Each function fills an empty database, with dates relative to `context.today`. */
export const SAMPLE_DATA = {
  physician: insertPhysician,
  longValues: insertLongValues,
  reviewCases: insertReviewCases,
  usualHistory: (context: DatabaseContext) => insertHistory(context, 5),
  largeHistory: (context: DatabaseContext) => insertHistory(context, 50),
};

export type SampleDataName = keyof typeof SAMPLE_DATA;

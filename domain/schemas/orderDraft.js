import { z } from 'zod';
import { MAX_LINE_QTY } from '../orders.js';

/** A typed count of units, or of cases that hold `step` units each. */
export const typedQuantity = (step) =>
  z.object({
    count: z
      .int()
      .min(0)
      .max(Math.floor(MAX_LINE_QTY / step)),
  });

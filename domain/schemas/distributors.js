import { z } from 'zod';
import { line } from './common.js';

export const newDistributor = z.object({ name: line() });

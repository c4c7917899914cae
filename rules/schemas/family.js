import { z } from 'zod';
import { day, requiredText } from './common.js';

export const dependantDetails = z.object({
  name: requiredText("Enter the child's name"),
  dateOfBirth: day,
});

import { pgTable, text } from 'drizzle-orm/pg-core';
import { ownerId } from './people.js';

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: ownerId().primaryKey(),
  // Kept as it is, so that its owner can copy the address again on another device.
  key: text().notNull().unique('calendar_feeds_key'),
}).enableRLS();

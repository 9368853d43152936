import { coachingRequestSchema, timelineSchema } from '@tavola/domain/coaching';
import { z } from 'zod';

/** The client makes the id, so that sending the request again cannot charge twice. */
export const createTimelineSchema = coachingRequestSchema.extend({ id: z.uuid() });

export const timelineSummarySchema = z.object({
  id: timelineSchema.shape.id,
  targetTime: z.string(),
  servings: z.int(),
  dishes: z.array(z.object({ shortTitle: z.string(), cardImageUrl: z.string() })),
});
export type TimelineSummary = z.infer<typeof timelineSummarySchema>;

export const timelineListSchema = z.object({ timelines: z.array(timelineSummarySchema) });

export const tickSchema = z.object({ done: z.boolean() });

import { z } from 'zod';
import type { HazardTag } from '../safety/hazard-tags';

export const toolIdSchema = z.enum([
  'scissors',
  'tape',
  'glue',
  'ruler',
  'pen',
  'water',
  'basin',
  'timer',
  'books',
  'screwdriver',
  'tweezers',
  'cloth',
  'needle-and-thread',
  'safety-glasses',
]);
export type ToolId = z.infer<typeof toolIdSchema>;

/** An item that a step uses and that coverage ignores. */
export interface Tool {
  id: ToolId;
  name: string;
  hazardTags: readonly HazardTag[];
}

const TOOLS: Record<ToolId, Omit<Tool, 'id'>> = {
  scissors: { name: 'scissors', hazardTags: ['sharp'] },
  tape: { name: 'tape', hazardTags: [] },
  glue: { name: 'glue', hazardTags: [] },
  ruler: { name: 'ruler', hazardTags: [] },
  pen: { name: 'pen', hazardTags: [] },
  water: { name: 'water', hazardTags: [] },
  basin: { name: 'basin or sink', hazardTags: ['water'] },
  timer: { name: 'timer', hazardTags: [] },
  books: { name: 'books', hazardTags: [] },
  screwdriver: { name: 'screwdriver', hazardTags: ['sharp'] },
  tweezers: { name: 'tweezers', hazardTags: ['sharp'] },
  cloth: { name: 'cloth', hazardTags: [] },
  'needle-and-thread': { name: 'needle and thread', hazardTags: ['sharp'] },
  'safety-glasses': { name: 'safety glasses', hazardTags: [] },
};

/** Throws when `toolId` is unknown. */
export function getTool(toolId: string): Tool {
  const id = toolIdSchema.parse(toolId);
  return { id, ...TOOLS[id] };
}

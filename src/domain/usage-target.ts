export const TOOL_NAMES = [
  'flashlight',
  'strobe',
  'compass',
  'morse',
  'whistle',
  'location',
] as const;

export type ToolName = (typeof TOOL_NAMES)[number];

export type UsageTarget =
  | { targetType: 'camping' | 'firstaid'; targetId: string }
  | { targetType: 'tool'; targetId: ToolName };

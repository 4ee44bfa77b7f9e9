import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const TEXT_SIZES = { min: 16, max: 30 } as const;

const schema = z.object({
  textSize: z.number().min(TEXT_SIZES.min).max(TEXT_SIZES.max).catch(20),
  language: z.enum(['device', 'ko', 'en']).catch('device'),
  stackPanes: z.boolean().catch(false),
  linkScrolling: z.boolean().catch(false),
  markDifferences: z.boolean().catch(false),
  pairVerses: z.boolean().catch(false),
  showSharedWords: z.boolean().catch(false),
  collapseOutline: z.boolean().catch(false),
  showHeadings: z.boolean().catch(true),
});

export type Settings = z.infer<typeof schema>;

export const restoreSettings = (saved: unknown): Settings =>
  schema.safeParse(saved).data ?? schema.parse({});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: restoreSettings({}),
  reducers: {
    change: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const changeSettings = settingsSlice.actions.change;

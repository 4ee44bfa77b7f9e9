import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the reader shows beside the text: the chapter's mentions, or one document. */
export interface MaterialsPanel {
  listing: boolean;
  shown?: { id: string; offset?: number };
}

export const panelSlice = createSlice({
  name: 'materialsPanel',
  initialState: { listing: false } as MaterialsPanel,
  reducers: { set: (_, { payload }: PayloadAction<MaterialsPanel>) => payload },
});

export const setPanel = panelSlice.actions.set;

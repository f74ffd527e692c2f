import { createSlice } from '@reduxjs/toolkit';

export const settingsPersistence = { version: 1 };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: 'system', theme: 'system' },
  reducers: {
    languageSelected(state, { payload }) {
      state.language = payload;
    },
    themeSelected(state, { payload }) {
      state.theme = payload;
    },
  },
});

export const { languageSelected, themeSelected } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

const initialState = {};

export const inventoryCachePersistence = { version: 1 };

export const inventoryCacheSlice = createSlice({
  name: 'inventoryCache',
  initialState,
  reducers: {},
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

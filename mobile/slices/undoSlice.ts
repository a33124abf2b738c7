import { createSlice } from '@reduxjs/toolkit';

export const undoSlice = createSlice({ name: 'undo', initialState: null, reducers: {} });

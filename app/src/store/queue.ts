import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {account} from './account';

/** A write that the server has not accepted yet. This shape is stored, so releases must keep reading it. */
export interface QueueItem<Input = unknown> {
  id: string;
  /** Rises with each item. The clock could be turned back, so it cannot give the order. */
  order: number;
  kind: string;
  input: Input;
  queuedAt: number;
  /** Why the server declined it. Such an item is skipped until the user acts. */
  refusal: string | null;
}

const inOrder = (items: QueueItem[]): QueueItem[] => items.sort((a, b) => a.order - b.order);

export const queue = createSlice({
  name: 'queue',
  initialState: [] as QueueItem[],
  reducers: {
    loaded: (_, {payload}: PayloadAction<QueueItem[]>) => inOrder([...payload]),
    put: (items, {payload}: PayloadAction<QueueItem>) =>
      inOrder([...items.filter(item => item.id !== payload.id), payload]),
    removed: (items, {payload}: PayloadAction<string>) => items.filter(item => item.id !== payload),
  },
  extraReducers: builder => builder.addCase(account.actions.signedOut, () => []),
});

import { createAction, createSlice, freeze, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import * as dayEdits from '@/domain/edits/day-edits';
import * as habitEdits from '@/domain/edits/habit-edits';
import * as milestoneEdits from '@/domain/edits/milestone-edits';
import * as preferenceEdits from '@/domain/edits/preference-edits';
import * as recordEdits from '@/domain/edits/record-edits';
import type { AppData } from '@/domain/schemas';

interface DataState {
  appData: AppData;
  /** `appData` as it would be without the latest undoable action. */
  undoAppData: AppData | null;
}

type Edit<Payload> = (appData: AppData, payload: Payload) => AppData;
type EditReducer<Payload> = (state: Draft<DataState>, action: PayloadAction<Payload>) => DataState;

/** Edits run on the original state, and the result is frozen, so Immer neither proxies nor traverses the records. */
function createReducer<Payload>(reduce: (state: DataState, payload: Payload) => DataState): EditReducer<Payload> {
  return (state, { payload }) => freeze(reduce(original(state) as DataState, payload));
}

/** An edit that changes nothing, such as the second tap of a double tap, leaves the first one undoable. */
function createUndoableReducer<Payload>(edit: Edit<Payload>): EditReducer<Payload> {
  return createReducer((state, payload) => {
    const appData = edit(state.appData, payload);
    return shallowEqual(appData, state.appData) ? state : { appData, undoAppData: state.appData };
  });
}

/** Applies `edit` to both versions, so that a later Undo does not reverse it. */
function createUndoPreservingReducer<Payload>(edit: Edit<Payload>): EditReducer<Payload> {
  return createReducer(({ appData, undoAppData }, payload) => ({
    appData: edit(appData, payload),
    undoAppData: undoAppData && edit(undoAppData, payload),
  }));
}

function createUndoCancellingReducer<Payload>(edit: Edit<Payload>): EditReducer<Payload> {
  return createReducer(({ appData }, payload) => ({ appData: edit(appData, payload), undoAppData: null }));
}

export const undoLatestAction = createAction('data/undoLatestAction');

export const dataSlice = createSlice({
  name: 'data',
  // createAppStore always supplies the state, because the store is created after loading.
  initialState: {} as DataState,
  reducers: {
    logResets: createUndoableReducer(recordEdits.logResets),
    logUse: createUndoableReducer(recordEdits.logUse),
    updateUseLog: createUndoableReducer(recordEdits.updateUseLog),
    logUrge: createUndoableReducer(recordEdits.logUrge),
    saveJournalEntry: createUndoableReducer(recordEdits.saveJournalEntry),
    deleteRecord: createUndoableReducer(recordEdits.deleteRecord),
    markDayClean: createUndoableReducer(dayEdits.markDayClean),
    markRelapseBeforeStart: createUndoableReducer(dayEdits.markRelapseBeforeStart),
    clearDay: createUndoableReducer(dayEdits.clearDay),
    moveStartFromCalendar: createUndoableReducer(habitEdits.updateHabit),

    addHabit: createUndoPreservingReducer(habitEdits.addHabit),
    markMilestonesSeen: createUndoPreservingReducer(milestoneEdits.markMilestonesSeen),
    updateSettings: createUndoPreservingReducer(preferenceEdits.updateSettings),
    addTriggerTag: createUndoPreservingReducer(preferenceEdits.addTriggerTag),
    deleteTriggerTag: createUndoPreservingReducer(preferenceEdits.deleteTriggerTag),

    updateHabit: createUndoCancellingReducer(habitEdits.updateHabit),
    setHabitArchived: createUndoCancellingReducer(habitEdits.setHabitArchived),
    switchToQuit: createUndoCancellingReducer(habitEdits.switchToQuit),
    deleteHabit: createUndoCancellingReducer(habitEdits.deleteHabit),
    replaceAppData: createUndoCancellingReducer((_, appData: AppData) => appData),
  },
  extraReducers: (builder) => {
    builder.addCase(
      undoLatestAction,
      createReducer(({ appData, undoAppData }) => ({ appData: undoAppData ?? appData, undoAppData: null })),
    );
  },
});

export const {
  logResets,
  logUse,
  updateUseLog,
  logUrge,
  saveJournalEntry,
  deleteRecord,
  markDayClean,
  markRelapseBeforeStart,
  clearDay,
  moveStartFromCalendar,
  addHabit,
  markMilestonesSeen,
  updateSettings,
  addTriggerTag,
  deleteTriggerTag,
  updateHabit,
  setHabitArchived,
  switchToQuit,
  deleteHabit,
  replaceAppData,
} = dataSlice.actions;

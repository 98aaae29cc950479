// Actions that more than one slice or a listener handles.
import { createAction } from '@reduxjs/toolkit';

export const appStarted = createAction('app/started');
export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');
export const allDataErased = createAction('app/allDataErased');
export const writeRetried = createAction('app/writeRetried');

/** payload: planYearId */
export const planYearDeleted = createAction('planYears/deleted');
/** payload: planYearId */
export const balanceReconciled = createAction('planYears/balanceReconciled');
/** payload: { expense, previousExpense, planStepId } */
export const expenseSaved = createAction('expenses/saved');
/** payload: expense */
export const expenseDeleted = createAction('expenses/deleted');
export const expenseFormClosed = createAction('expenses/formClosed');
/** payload: categoryId */
export const categoryDeleted = createAction('categories/deleted');

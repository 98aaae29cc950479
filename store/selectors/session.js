export const selectLoadStatus = (state) => state.session.loadStatus;
export const selectHasWriteFailed = (state) => state.session.hasWriteFailed;
export const selectToday = (state) => state.session.today;
export const selectTimeZone = (state) => state.session.timeZone;
export const selectToast = (state) => state.session.toast;

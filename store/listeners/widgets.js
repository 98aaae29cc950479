import { selectWidgetInput, selectWidgetSnapshot } from '@/store/selectors/widgets';

function writeWidgetSnapshot() {
	return (dispatch, getState, { clock, widgets }) =>
		widgets.writeSnapshot(selectWidgetSnapshot(getState(), clock.getNow().toISOString()));
}

export const widgetsListener = {
	inputSelectors: [selectWidgetInput],
	// Waits out the navigation transition that follows a save.
	debounceMs: 500,
	reconcile: writeWidgetSnapshot,
};

export function createCalendarFake(fakeState, ids) {
	const isDenied = () => fakeState.get().calendar === 'denied';
	const hasEvent = (eventId) => Boolean(fakeState.get().calendarEvents[eventId]);

	function storeEvent(eventId, event) {
		fakeState.set({ calendarEvents: { ...fakeState.get().calendarEvents, [eventId]: event } });
	}

	return {
		async createEvent(event) {
			const { calendar } = fakeState.get();
			if (calendar !== 'granted') return { status: calendar };
			const eventId = ids.createId();
			storeEvent(eventId, event);
			return { status: 'created', eventId };
		},
		async updateEvent(eventId, event) {
			if (isDenied()) return { status: 'denied' };
			if (!hasEvent(eventId)) return { status: 'missing' };
			storeEvent(eventId, event);
			return { status: 'updated' };
		},
		async deleteEvent(eventId) {
			if (isDenied()) return { status: 'denied' };
			const calendarEvents = { ...fakeState.get().calendarEvents };
			delete calendarEvents[eventId];
			fakeState.set({ calendarEvents });
			return { status: 'deleted' };
		},
		isEventMissing: async (eventId) => !isDenied() && !hasEvent(eventId),
	};
}

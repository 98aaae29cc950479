import { screen } from 'expo-router/testing-library';

/** Returns the accessible name of the Dashboard's countdown card. */
export function getCountdownLabel() {
	const { props } = screen.getByLabelText(/^(Deadline passed on|[\d,]+ days? left until) /);
	return props.accessibilityLabel ?? props['aria-label'];
}

/** Returns the figure that shares an accessibility element with the text `caption`. */
export function getFigure(caption) {
	const group = screen
		.getAllByText(caption)
		.map(findAccessibleAncestor)
		.findLast((ancestor) => ancestor && !ancestor.props.role);
	return group
		.findAllByType('Text')
		.map(({ props }) => props.children)
		.find((text) => text !== caption);
}

function findAccessibleAncestor({ parent }) {
	if (!parent) return null;
	return parent.type === 'View' && parent.props.accessible
		? parent
		: findAccessibleAncestor(parent);
}

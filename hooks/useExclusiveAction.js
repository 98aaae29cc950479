import { useRef, useState } from 'react';

/** Returns [runAction, isRunning]. runAction ignores calls until the previous one has settled. */
export function useExclusiveAction(action) {
	const isRunningRef = useRef(false);
	const [isRunning, setIsRunning] = useState(false);

	async function runAction(...args) {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setIsRunning(true);
		await Promise.resolve(action(...args)).finally(() => {
			isRunningRef.current = false;
			setIsRunning(false);
		});
	}

	return [runAction, isRunning];
}

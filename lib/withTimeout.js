/** Settles like `promise`, or rejects when `promise` is still pending after timeoutMs. */
export function withTimeout(promise, timeoutMs) {
	let timerId;
	const timeout = new Promise((_resolve, reject) => {
		timerId = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
	});
	return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}

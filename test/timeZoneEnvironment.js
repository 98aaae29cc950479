// A test file sees a copy of process.env, so assigning TZ there has no effect. This environment
// runs outside the sandbox and exposes setProcessTimeZone(timeZone) as a global. Select it with the
// docblock pragma `@jest-environment ./test/timeZoneEnvironment.js`.
const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
	async setup() {
		await super.setup();
		this.originalTimeZone = process.env.TZ;
		this.global.setProcessTimeZone = (timeZone) => {
			process.env.TZ = timeZone;
		};
	}

	// The worker process runs other test files next.
	async teardown() {
		if (this.originalTimeZone === undefined) delete process.env.TZ;
		else process.env.TZ = this.originalTimeZone;
		await super.teardown();
	}
};

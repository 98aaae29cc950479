import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { chromium } from 'playwright-core';
import serveHandler from 'serve-handler';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
	const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
		CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
	);
	const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
	if (!executablePath) {
		throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}. Set CHROMIUM_PATH.`);
	}
	return executablePath;
}

export function launchBrowser() {
	return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
}

/** Serves a single-page export on the loopback interface. Returns { origin, close }. */
export async function serveExport(exportDirectory = path.join(PROJECT_ROOT, 'dev/dist')) {
	const server = createServer((request, response) =>
		serveHandler(request, response, {
			public: exportDirectory,
			rewrites: [{ source: '**', destination: '/index.html' }],
		}),
	);
	await once(server.listen(0, '127.0.0.1'), 'listening');
	return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

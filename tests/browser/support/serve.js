// Serves the web export from a subfolder, as any static server might.
const { createServer } = require('node:http');
const handler = require('serve-handler');

const PORT = Number(process.env.PREVIEW_PORT ?? 4319);
const PREVIEW_URL = `http://localhost:${PORT}/web/`;

const serve = () =>
    createServer((request, response) => handler(request, response, { public: 'dist' })).listen(PORT, 'localhost');

if (require.main === module) serve();

module.exports = { serve, PREVIEW_URL };

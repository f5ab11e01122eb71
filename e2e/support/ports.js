/** Apart from the ports of `npm run dev`, so that both can run at once. */
const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);
const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 5157);

module.exports = { APP_PORT, SERVER_PORT };

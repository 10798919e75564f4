// Runs the demo meet for a parent process that cannot load the server's modules, such as Jest's.
import { prepareDemoDatabase } from '../dev/demo/demoDatabase';
import { seedDemo } from '../dev/demo/seedDemo';
import { startTestServer } from './testServer';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());
await prepareDemoDatabase(server.databaseUrl);
const { organiser, competitionIds } = await seedDemo(server.context, server.url);
process.send!({ url: server.url, token: organiser.credentials.token, competitionId: competitionIds[0] });

// Serves one instance whose scans never finish, on the TestStorage in the JSON argument.
import { createTestApp } from '../support/test-app';

const server = await createTestApp(JSON.parse(process.argv[2]));
server.recognizer.behavior = 'timeout';
console.log(await server.listen());

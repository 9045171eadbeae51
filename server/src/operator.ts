import { readCommandLine } from './operator/command-line';
import { closeServices, openServices } from './services';
import { readSettings } from './settings';
import { exitOnStartError } from './start-error';

try {
  const work = readCommandLine(process.argv.slice(2));
  const services = await openServices(readSettings(process.env));
  console.log(await work(services).finally(() => closeServices(services)));
} catch (error) {
  exitOnStartError(error);
}

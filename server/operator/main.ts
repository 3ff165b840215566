import { describeProblem, Refusal } from '@cake-market/contract';
import { exitUnlessDatabaseUsable } from '../config/databaseCheck';
import { loadEnvironment } from '../config/environment';
import { createProviders } from '../config/providers';
import { createSettings } from '../config/settings';
import { hasPendingMigrations } from '../src/platform/database/migrate';
import { createServices, systemClock } from '../src/platform/services';
import { CommandError } from './context';
import { createOperatorProgram } from './program';

const env = loadEnvironment();
await exitUnlessDatabaseUsable(env.DATABASE_URL);
const services = createServices({
  settings: createSettings(env),
  providers: createProviders(env),
  clock: systemClock,
});

try {
  if (await hasPendingMigrations(services.db)) {
    throw new CommandError('The database has pending migrations. Start the server to run them.');
  }
  await createOperatorProgram({ services, output: console }).parseAsync();
} catch (error) {
  if (error instanceof Refusal) console.error(describeProblem(error));
  else if (error instanceof CommandError) console.error(error.message);
  else throw error;
  process.exitCode = 1;
} finally {
  await services.close();
}

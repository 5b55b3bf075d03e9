import { config } from 'dotenv';

// Imported for its effect: adds the variables of server/.env that the environment does not set.
config({ path: new URL('../.env', import.meta.url), quiet: true });

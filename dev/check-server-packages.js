const { existsSync } = require('node:fs');
const path = require('node:path');

if (!existsSync(path.join(__dirname, '../server/node_modules/express'))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

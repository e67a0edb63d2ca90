import { getDevVariables, PREVIEW_URL } from '../devVariables';
import { TEST_LOGINS } from '../seed/testLogins';

const logins = Object.values(TEST_LOGINS).map(
  ({ email, password, description }) => `  ${email.padEnd(20)}${password.padEnd(14)}${description}`,
);

console.log(`
Preview  ${PREVIEW_URL}
Website  ${getDevVariables().WEBSITE_URL}

Test logins
${logins.join('\n')}

Press Ctrl-C to stop.
`);

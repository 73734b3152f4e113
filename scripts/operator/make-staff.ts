import { findProfileByEmail } from '@marhala/core/staff';
import { changeRole, getProfileByEmail } from '@marhala/functions/staff/roles';

const USAGE = 'Usage: GCLOUD_PROJECT=<project id> npm run make-staff -- <email>';
const OPERATOR = { id: 'operator', displayName: 'Operator' };

/** Grants the staff role with the Admin SDK's application default credentials. */
async function makeStaff(args: string[]): Promise<void> {
  const input = findProfileByEmail.input.safeParse({ email: args[0] });
  if (args.length !== 1 || !input.success || !process.env.GCLOUD_PROJECT) throw new Error(USAGE);

  const { email } = input.data;
  const profile = await getProfileByEmail(email);
  if (!profile)
    throw new Error(`No Profile has the email ${email}. Sign in to the app once first.`);
  await changeRole(OPERATOR, profile.id, 'staff', Date.now());
  console.log(`${email} has the staff role in ${process.env.GCLOUD_PROJECT}.`);
}

makeStaff(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

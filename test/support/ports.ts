import { portsFrom } from '../../dev/addresses';
import { pointAdminAt } from '../../dev/launcher/admin-environment';

// Apart from the ports of `npm run dev`, so that tests can run beside it.
export const ports = portsFrom(Number(process.env.MARHALA_PORT ?? 8181));

pointAdminAt(ports);

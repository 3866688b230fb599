import {serverEnvironment} from '../../dev/settings';

export type ServiceUrls = {
  databaseUrl: string;
  apiUrl: string;
  previewUrl: string;
  inboxUrl: string;
};

/** Returns the addresses that testServices.ts reported for this run. */
export function getServiceUrls(): ServiceUrls {
  if (!process.env.E2E_SERVICES) {
    throw new Error(
      'E2E_SERVICES is not set; call getServiceUrls in a test or fixture.',
    );
  }
  return JSON.parse(process.env.E2E_SERVICES);
}

/** Returns the environment in which a server command uses this run's database. */
export function getServerEnvironment(): NodeJS.ProcessEnv {
  return {...serverEnvironment, DATABASE_URL: getServiceUrls().databaseUrl};
}

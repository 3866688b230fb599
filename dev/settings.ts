function getPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] ?? defaultPort);
}

/** Each key is also the environment variable that overrides the port. */
export const ports = {
  API_PORT: getPort('API_PORT', 8000),
  PREVIEW_PORT: getPort('PREVIEW_PORT', 5173),
  METRO_PORT: getPort('METRO_PORT', 8081),
  SMTP_PORT: getPort('SMTP_PORT', 1025),
  INBOX_PORT: getPort('INBOX_PORT', 1080),
};

export const apiHost = process.env.API_HOST ?? '127.0.0.1';

/** The server's development settings. Mail always goes to the local inbox. */
export const serverEnvironment = {
  DATABASE_URL: 'postgresql:///stackhand_dev',
  SECRET_KEY: 'development-only-key-never-use-in-production',
  ...process.env,
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(ports.SMTP_PORT),
  SMTP_SECURITY: 'none',
  SMTP_FROM: 'receipts@example.org',
};

export const USAGE = `Earthworks Log: sites, loads and working hours for earthmoving contractors.

Usage:
  earthworks-log               Serve the app at / and the API at /api
  earthworks-log backup FILE   Write every record to a new FILE; the server may be running
  earthworks-log restore FILE  Read FILE into an empty database
  earthworks-log --help
  earthworks-log --version

Settings, from the environment:
  PORT            Port to listen on (3000)
  HOST            Address to listen on (127.0.0.1; 0.0.0.0 lets other devices in)
  DATA_DIR        Folder of the embedded database and the signing secret (./data)
  DATABASE_URL    Use this PostgreSQL server: postgres://user:password@host/database
  SMTP_URL        Mail server: smtps://user:password@host. Without it, sign-in codes are printed
  MAIL_FROM       Sender of the mail; needed with SMTP_URL
  PUBLIC_URL      Address that mail links to: https://log.example.com
  NEW_COMPANIES   off refuses any company after the first (on)
  TRUST_PROXY     Addresses or ranges of reverse proxies whose X-Forwarded-For is believed
  SIGNING_SECRET  Use this secret, not the one generated in DATA_DIR
  CORS_ORIGINS    Other origins whose pages may call the API (none)
  WEB_DIR         Folder of the web build (the one in the package)`;

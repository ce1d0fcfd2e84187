# Earthworks Log on PostgreSQL. Put POSTGRES_PASSWORD, and any of the settings below, in .env.
services:
  server:
    build: .
    restart: unless-stopped
    # Passes SIGTERM on to a server that is still starting.
    init: true
    # Only this machine can reach it. Phones come through an HTTPS proxy in front.
    ports:
      - 127.0.0.1:3000:3000
    environment:
      DATABASE_URL: postgres://earthworks@database/earthworks
      # Apart from the URL, so that any character may stand in it.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      SIGNING_SECRET: ${SIGNING_SECRET:-}
      CORS_ORIGINS: ${CORS_ORIGINS:-}
      PUBLIC_URL: ${PUBLIC_URL:-}
      NEW_COMPANIES: ${NEW_COMPANIES:-}
      # A proxy on this machine arrives from the network's gateway, not from 127.0.0.1.
      TRUST_PROXY: ${TRUST_PROXY:-${NETWORK_RANGE:-172.30.57.0/24}}
    volumes:
      - server-data:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: earthworks
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database-data:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=earthworks]
      interval: 5s
      retries: 12

networks:
  default:
    ipam:
      config:
        - subnet: ${NETWORK_RANGE:-172.30.57.0/24}

volumes:
  server-data:
  database-data:
